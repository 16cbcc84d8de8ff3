import { countCodePoints } from '../lib/textLength';
import type { CampaignPreview } from './models';

interface PreviewedBody {
  body: string;
  preview: Pick<CampaignPreview, 'longestBodyLength'>;
}

/**
 * Returns the length that the limit applies to: `body` with the longest first name and the STOP
 * notice, or `body` as typed when that is longer. `previewed` can be a few keystrokes behind.
 */
export function measureBodyLength(body: string, previewed: PreviewedBody | undefined): number {
  const typedLength = countCodePoints(body.trim());
  if (!previewed || typedLength === 0) {
    return typedLength;
  }
  const addedLength = previewed.preview.longestBodyLength - countCodePoints(previewed.body.trim());
  return typedLength + Math.max(addedLength, 0);
}
