import type { components } from './schema';

/** The server's models by name, for example `Schemas['Contact']`. */
export type Schemas = components['schemas'];

export type ServerEvent = Schemas['Event'];

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}
