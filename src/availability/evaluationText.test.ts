import { buildRoutingEvaluation } from '../../dev/fakes/api/availability';
import type { Schemas } from '../api/types';
import { toZonedTime } from '../lib/timeZone';
import { explainEvaluation } from './evaluationText';

const SATURDAY_EVENING = '2027-03-13T20:30:00Z';

function explainAt(time: string, overrides: Partial<Schemas['RoutingEvaluation']>): string {
  return explainEvaluation(buildRoutingEvaluation(overrides), {
    callerName: 'Maria',
    time: toZonedTime(time, 'UTC'),
    weekly: [{ day: 6, start: '09:00', end: '14:00' }],
  });
}

test.each([
  ['2027-03-13T07:00:00Z', 'You’re closed until 9 AM on Saturdays.'],
  [SATURDAY_EVENING, 'You close at 2 PM on Saturdays.'],
  ['2027-03-14T12:00:00Z', 'You’re closed on Sundays.'],
])('an off-hours decision at %s says "%s"', (time, expectedText) => {
  expect(explainAt(time, { reason: 'off_hours' })).toContain(expectedText);
});

test('a ring outside office hours is attributed to the owner’s choice', () => {
  const text = explainAt(SATURDAY_EVENING, { steps: [{ rule: 'off_hours', result: 'exempt' }] });

  expect(text).toContain('but you chose Ring for those hours.');
});

test('a suppressed auto-reply names its cause', () => {
  const text = explainAt(SATURDAY_EVENING, { reason: 'off_hours', replySuppression: 'opted_out' });

  expect(text).toContain('They opted out, so no auto-reply is sent.');
});
