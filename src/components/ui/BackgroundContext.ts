import { createContext, use } from 'react';

export type Background = 'plain' | 'grouped';

/** Screens, cards and sheets publish their background so that controls pick a fill that shows on it. */
export const BackgroundContext = createContext<Background>('plain');

export function useIsOnGroupedBackground(): boolean {
  return use(BackgroundContext) === 'grouped';
}
