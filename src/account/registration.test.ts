import { getCountry } from './registration';

test('regions are sorted by name, not by code', () => {
  const { regions } = getCountry('US');

  expect(regions.indexOf('Florida')).toBeLessThan(regions.indexOf('Micronesia'));
});
