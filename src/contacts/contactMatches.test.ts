import { buildContact } from '../../dev/fakes/api/contacts';
import { listContactMatches } from './contactMatches';

const CONTACT = buildContact({ phones: ['+14155550118', '+14155550183'] });

function listMatchedPhones(query: string): string[] {
  return listContactMatches([CONTACT], query).map(({ phone }) => phone);
}

test('a name matches every number of its contact', () => {
  expect(listMatchedPhones('Mar')).toEqual(CONTACT.phones);
});

test('digits match only the numbers that contain them', () => {
  expect(listMatchedPhones('(415) 555-018')).toEqual(['+14155550183']);
});

test('digits also match a name that contains them', () => {
  expect(listContactMatches([buildContact({ name: '24 Hour Tile' })], '24')).toHaveLength(1);
});

test('a price is not matched against numbers', () => {
  expect(listMatchedPhones('$83')).toEqual(CONTACT.phones);
});
