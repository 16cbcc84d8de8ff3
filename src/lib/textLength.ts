import { z } from 'zod';

/** The server counts the length of a text in Unicode code points. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims a text and limits it to `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer`,
    );
}
