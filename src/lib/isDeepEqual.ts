import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Compares plain objects and arrays by value, and everything else by identity. As the comparator of
 * `memo`, it spares a list row whose record only moved to another index.
 */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
