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

/** The two blues come last, because a blue dot beside a name looks like an unread mark. */
const [BLUE, CYAN, ...OTHER_COLORS] = labelColors;
const SUGGESTED_COLORS = [...OTHER_COLORS, CYAN, BLUE];

/** Returns the first color that no label has. Once all are taken, they repeat in order. */
export function suggestLabelColor(labels: Label[]): string {
  const unusedColor = SUGGESTED_COLORS.find(({ hex }) =>
    labels.every((label) => label.color !== hex),
  );
  return (unusedColor ?? SUGGESTED_COLORS[labels.length % SUGGESTED_COLORS.length] ?? BLUE).hex;
}
