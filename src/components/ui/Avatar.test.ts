import { getInitials } from './Avatar';

test.each([
  ['Maria Alvarez', 'MA'],
  ['  élodie  de la Tour ', 'ÉT'],
  ['Gary (drywall)', 'GD'],
  ['🔧 Tom', 'T'],
  ['(415) 555-0177', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
