import assert from 'node:assert';

import type { ApiClient } from '../../src/api/client';
import { labelColors } from '../../src/theme/colors';

const MAX_LABEL_COUNT = 50;

/** Creates as many labels as an owner can have, with long names, and returns their IDs. */
export async function createMaximumLabels(api: ApiClient): Promise<string[]> {
  const labelIds = [];
  for (let index = 0; index < MAX_LABEL_COUNT; index++) {
    const color = labelColors[index % labelColors.length]?.hex ?? '';
    const name = `${index + 1} Annual maintenance contract`;
    const { data: label } = await api.POST('/labels', { body: { name, color } });
    assert(label);
    labelIds.push(label.id);
  }
  return labelIds;
}
