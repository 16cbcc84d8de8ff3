import { buildCall } from '../../dev/fakes/api/calls';
import type { Call } from './activeCall';
import { describeCall, describeVoicemailReason } from './describeCall';

test.each<[string, Call['routingReason'], Call['outcome'], Call['endReason']]>([
  ['Incoming · 2 min 38 sec', 'available', 'answered', 'owner_hung_up'],
  ['Incoming · 2 min 38 sec · VIP outside hours', 'vip', 'answered', 'owner_hung_up'],
  ['Missed · No answer', 'available', 'missed', 'no_answer'],
  ['Missed · Voicemail', 'available', 'voicemail', 'no_answer'],
  ['Missed · No answer · Muted', 'muted', 'missed', 'remote_hung_up'],
  ['Missed · On another call', 'available', 'missed', 'line_busy'],
  ['Missed · On another call · Voicemail', 'available', 'voicemail', 'line_busy'],
  ['Missed · Couldn’t connect', 'available', 'missed', 'media_timeout'],
  ['Declined · No message', 'available', 'declined', 'declined'],
  ['Blocked · On your blocked list', 'blocked', 'blocked', null],
  ['Blocked · Likely spam', 'spam', 'blocked', null],
  ['Sent to voicemail · Do not disturb', 'do_not_disturb', 'voicemail', null],
  ['Sent to voicemail · Outside hours', 'off_hours', 'missed', null],
  ['Sent to voicemail · Line paused', 'suspended', 'voicemail', null],
  ['Sent to voicemail · Unknown caller', 'unknown_caller', 'screened_out', null],
  ['Screened out · No name given', 'unknown_caller', 'screened_out', 'no_name'],
  ['Screened, then declined · Voicemail', 'unknown_caller', 'voicemail', 'declined'],
  ['Screened, then missed · No answer', 'unknown_caller', 'missed', 'no_answer'],
  ['Screened · 2 min 38 sec', 'unknown_caller', 'answered', 'remote_hung_up'],
])('an inbound call reads "%s"', (expectedSummary, routingReason, outcome, endReason) => {
  const call = buildCall({ routingReason, outcome, endReason });

  expect(describeCall(call).summary).toBe(expectedSummary);
});

test.each<[string, Partial<Call>]>([
  ['Outgoing · 2 min 38 sec', {}],
  ['Outgoing · Busy', { outcome: 'missed', endReason: 'busy' }],
  ['Outgoing · Canceled', { outcome: 'missed', endReason: 'owner_hung_up' }],
  ['Outgoing · In progress', { state: 'connected', outcome: null, endReason: null }],
])('an outbound call reads "%s"', (expectedSummary, overrides) => {
  const call = buildCall({ direction: 'out', routingReason: null, ...overrides });

  expect(describeCall(call).summary).toBe(expectedSummary);
});

test.each<[string | null, Call['routingReason'], Call['endReason'] | undefined]>([
  ['Declined', 'available', 'declined'],
  ['No answer', 'muted', 'no_answer'],
  ['On another call', 'vip', 'line_busy'],
  ['Outside hours', 'off_hours', undefined],
  [null, 'vip', undefined],
])('a voicemail has the reason %j', (expectedReason, routingReason, endReason) => {
  expect(describeVoicemailReason(routingReason, endReason)).toBe(expectedReason);
});
