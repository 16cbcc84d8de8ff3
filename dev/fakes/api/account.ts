import moment from 'moment';

import type { Schemas } from '../../../src/api/types';
import type { Session } from '../../../src/services/tokenStorage';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

export const TEST_SESSION: Session = { token: 'test-token', userId: 'user-1' };
export const TEST_SIGN_IN_CODE = '482913';

const LOCALITY = 'San Francisco, CA';
const AVAILABLE_NUMBERS = ['+14155550142', '+14155550146', '+14155550150'];

export function buildBusiness(overrides?: Partial<Schemas['Business']>): Schemas['Business'] {
  return {
    id: 'business-1',
    legalName: 'Harbor Plumbing LLC',
    displayName: 'Harbor Plumbing',
    type: 'llc',
    country: 'US',
    region: 'California',
    taxIdSuffix: '4821',
    timezone: 'America/Los_Angeles',
    registrationStatus: 'approved',
    submittedAt: '2026-03-05T17:00:00Z',
    ...overrides,
  };
}

export function buildPhoneNumber(
  overrides?: Partial<Schemas['PhoneNumber']>,
): Schemas['PhoneNumber'] {
  return {
    id: 'number-1',
    e164: '+14155550142',
    locality: LOCALITY,
    status: 'active',
    ...overrides,
  };
}

/** An owner with an active number, a new trial and an approved registration. */
export function buildAccount(overrides?: Partial<Schemas['Account']>): Schemas['Account'] {
  return {
    user: {
      id: TEST_SESSION.userId,
      authId: 'email|sam@example.com',
      email: 'sam@example.com',
      createdAt: '2026-03-05T17:00:00Z',
    },
    business: buildBusiness(),
    phoneNumber: buildPhoneNumber(),
    subscription: { state: 'trial', trialEndsAt: moment().add(7, 'days').toISOString() },
    ...overrides,
  };
}

export function buildExpiredAccount(): Schemas['Account'] {
  return buildAccount({
    phoneNumber: buildPhoneNumber({ status: 'suspended' }),
    subscription: { state: 'expired', releasesAt: moment().add(26, 'days').toISOString() },
  });
}

export function installAccountRoutes(server: InMemoryServer, initialAccount: Schemas['Account']) {
  const config: Schemas['AppConfig'] = {
    price: '$14.99/month',
    isSquareAvailable: true,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    countries: ['US', 'CA'],
    signInProviders: { apple: true, google: { iosClientId: 'ios-client-id' } },
  };
  const account = { ...initialAccount };

  server.handle('get', '/config', () => config);
  server.handle('get', '/account', () => account);
  server.handle('delete', '/account', () => {});
  server.handle('get', '/export/{kind}', () => new Response('header\r\n'));

  server.handle('post', '/auth/code', () => {});
  server.handle('post', '/auth/verify', ({ body }) =>
    body.code === TEST_SIGN_IN_CODE ? TEST_SESSION : buildErrorResponse(400, 'invalid_code'),
  );
  server.handle('post', '/auth/nonce', () => ({ nonce: 'test-nonce' }));
  server.handle('post', '/auth/platform', () => ({ status: 'signed_in', ...TEST_SESSION }));
  server.handle('post', '/auth/sign-out', () => {});

  server.handle(
    'put',
    '/business',
    ({ body: { legalName, displayName, type, country, region } }) => {
      account.business = buildBusiness({
        legalName,
        displayName: displayName || legalName,
        type,
        country,
        region,
        registrationStatus: 'pending',
      });
      return account.business;
    },
  );
  server.handle('patch', '/business', ({ body }) => {
    account.business = buildBusiness({ ...account.business, ...body });
    return account.business;
  });

  server.handle('get', '/numbers', ({ query }) =>
    buildPage(
      AVAILABLE_NUMBERS.filter((e164) => e164.startsWith(`+1${query.area}`)).map((e164) => ({
        e164,
        locality: LOCALITY,
      })),
    ),
  );
  server.handle('post', '/numbers/reserve', ({ body }) => {
    const reservedUntil = moment().add(10, 'minutes').toISOString();
    account.phoneNumber = buildPhoneNumber({ e164: body.e164, status: 'reserved', reservedUntil });
    return account.phoneNumber;
  });
  server.handle('post', '/numbers/activate', () => {
    account.phoneNumber = buildPhoneNumber({ ...account.phoneNumber, status: 'active' });
    return account.phoneNumber;
  });

  return { account, config };
}
