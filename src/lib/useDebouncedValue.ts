import { useDebounce } from 'use-debounce';

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = 200): Value {
  return useDebounce(value, delayMs)[0];
}
