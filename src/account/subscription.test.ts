import { describeTrialEnd } from './subscription';

const FRIDAY_AFTERNOON = new Date('2027-03-05T14:41').getTime();

test.each([
  ['2027-03-12T14:41', 'Free trial ends in 7 days'],
  ['2027-03-06T08:00', 'Free trial ends in 1 day'],
  ['2027-03-05T23:00', 'Free trial ends today'],
  ['2027-03-04T23:00', 'Free trial ends today'],
])('a trial that ends at %s reads %j', (trialEndsAt, expected) => {
  expect(describeTrialEnd(trialEndsAt, FRIDAY_AFTERNOON)).toBe(expected);
});
