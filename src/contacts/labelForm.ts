import { z } from 'zod';

import { createTextSchema } from '../lib/textLength';
import { labelColors } from '../theme';
import type { Label } from './types';

export const MAX_LABEL_COUNT = 50;
export const MAX_LABEL_NAME_LENGTH = 30;

export const labelFormSchema = z.object({
  name: createTextSchema(MAX_LABEL_NAME_LENGTH).min(1, 'Enter a name'),
  color: z.string(),
});

export type LabelFields = z.output<typeof labelFormSchema>;

/** Returns the first color that no label has. Once all are taken, they repeat in order. */
export function suggestLabelColor(labels: Label[]): string {
  const unusedColor = labelColors.find(({ hex }) => labels.every((label) => label.color !== hex));
  return (unusedColor ?? labelColors[labels.length % labelColors.length] ?? labelColors[0]).hex;
}
