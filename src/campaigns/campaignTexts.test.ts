import {
  buildCampaign,
  buildCampaignPreview,
  buildSendingCampaign,
} from '../../dev/fakes/api/campaigns';
import { buildMessage } from '../../dev/fakes/api/messaging';
import { TEST_CLOCK } from '../../dev/testing/campaigns';
import {
  describeCampaignTime,
  describeWait,
  findLengthError,
  formatSendDuration,
  getFailureReason,
  summarizeCampaigns,
  summarizeExclusions,
} from './campaignTexts';
import type { CampaignState } from './models';

test.each([
  [1, 'Under a minute'],
  [56, 'About 1 minute'],
  [142, 'About 3 minutes'],
])('a send of %i seconds takes "%s"', (durationSec, expectedText) => {
  expect(formatSendDuration(durationSec)).toBe(expectedText);
});

test('the exclusion summary omits reasons that apply to nobody', () => {
  const preview = buildCampaignPreview({ optedOutCount: 5, duplicateCount: 1 });

  expect(summarizeExclusions(preview)).toBe('Skips 5 opted out, 1 duplicate');
});

test.each([
  [1600, undefined],
  [1601, 'Remove 1 character to leave room for first names and the STOP line'],
])('a longest text of %i characters has the error %s', (bodyLength, expectedError) => {
  expect(findLengthError(bodyLength)).toBe(expectedError);
});

test.each<[CampaignState[], string]>([
  [['sending', 'scheduled', 'scheduled', 'draft'], '1 sending · 2 scheduled'],
  [['draft', 'done'], '1 draft'],
  [[], 'Text many customers at once'],
])('campaigns in the states %j are summarized as "%s"', (states, expectedText) => {
  expect(summarizeCampaigns(states.map((state) => buildCampaign({ state })))).toBe(expectedText);
});

test('a wait without a known end names its condition', () => {
  const campaign = buildSendingCampaign({ waitReason: 'subscription_required' });

  expect(describeWait(campaign, TEST_CLOCK)?.message).toBe('Sending continues when you renew.');
});

test('a draft is dated by its last edit', () => {
  expect(describeCampaignTime(buildCampaign(), TEST_CLOCK)).toBe('Edited today at 2:41 PM');
});

test('the reason for an unknown outcome does not mention Retry', () => {
  const message = buildMessage({ status: 'failed', failureReason: 'outcome_unknown' });

  expect(getFailureReason(message)).toBe('The carrier never confirmed it. It may have arrived.');
});
