import type { Schemas } from '../api/types';

export type Contact = Schemas['Contact'];
export type ContactSummary = Schemas['ContactSummary'];
export type Label = Schemas['Label'];
