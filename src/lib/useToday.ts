import { useNow } from './useNow';

/** Returns the start of the local day in milliseconds. Memoized rows take it to relabel at midnight. */
export function useToday(): number {
  return new Date(useNow()).setHours(0, 0, 0, 0);
}
