import { buildAccount, buildExpiredAccount, buildPhoneNumber } from '../../dev/fakes/api/account';
import { getAppStage } from './appStage';

test('a reserved number is still onboarding', () => {
  const account = buildAccount({ phoneNumber: buildPhoneNumber({ status: 'reserved' }) });

  expect(getAppStage(account)).toBe('onboarding');
});

test('an expired account keeps its history after the number is released', () => {
  expect(getAppStage({ ...buildExpiredAccount(), phoneNumber: null })).toBe('main');
});

test('a renewal after the release returns to onboarding', () => {
  const account = buildAccount({ phoneNumber: null, subscription: { state: 'active' } });

  expect(getAppStage(account)).toBe('onboarding');
});
