import { act, screen } from '@testing-library/react-native';
import moment from 'moment';

import { buildExpiredAccount } from '../../../dev/fakes/api/account';
import { pressButton } from '../../../dev/testing/press';
import { renderApp, renderTab } from '../../../dev/testing/render';
import { rejectStalledResponses, stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import { NetworkError } from '../../api/errors';

async function advanceClock({ subscriptions, server }: TestApp, dayCount: number) {
  subscriptions.advanceClock(dayCount);
  await act(async () => server.emitEvent({ type: 'account_changed' }));
}

describe('Subscription', () => {
  test('an owner can subscribe during the trial', async () => {
    await renderApp(createTestApp(), 'Subscription');

    await pressButton('Subscribe for $14.99/month');

    expect(await screen.findByText('You’re subscribed')).toBeOnTheScreen();
  });

  test('an unpaid trial pauses the line', async () => {
    const app = createTestApp();
    await renderApp(app, 'Subscription');

    await advanceClock(app, 8);

    expect(await screen.findByText('Your line is paused')).toBeOnTheScreen();
  });

  test('a missed renewal asks for a payment', async () => {
    const app = createTestApp();
    await app.subscriptions.manage();
    await renderApp(app, 'Subscription');

    await advanceClock(app, 31);

    expect(await screen.findByRole('button', { name: 'Update payment' })).toBeOnTheScreen();
  });

  test('restoring without a purchase says so', async () => {
    await renderApp(createTestApp(), 'Subscription');

    await pressButton('Restore purchase');

    expect(await screen.findByText('No active purchase found')).toBeOnTheScreen();
  });

  test('a restore that fails after the owner went back is reported', async () => {
    const app = createTestApp();
    jest.spyOn(app.subscriptions, 'restore').mockImplementation(stallResponse);
    await renderApp(app, 'Subscription');
    await pressButton('Restore purchase');
    await pressButton('Back');

    rejectStalledResponses();

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  test('a failed request keeps the last known state', async () => {
    const app = createTestApp();
    jest.spyOn(app.subscriptions, 'restore').mockRejectedValue(new NetworkError(null));
    await renderApp(app, 'Subscription');

    await pressButton('Restore purchase');

    await screen.findByText(/^No connection/);
    expect(screen.getByText('Free trial ends in 7 days')).toBeOnTheScreen();
  });
});

describe('the Inbox', () => {
  test('warns on the day before the trial ends', async () => {
    const trialEndsAt = moment().add(1, 'day').startOf('day').hour(15).toISOString();
    const app = createTestApp({ account: { subscription: { state: 'trial', trialEndsAt } } });

    await renderTab(app, 'Messages');

    expect(await screen.findByText('Your line pauses at 3 PM.')).toBeOnTheScreen();
  });

  test('warns about an overdue payment', async () => {
    const expiresAt = moment().add(5, 'days').toISOString();
    const app = createTestApp({ account: { subscription: { state: 'grace', expiresAt } } });

    await renderTab(app, 'Messages');

    expect(await screen.findByText('Payment overdue')).toBeOnTheScreen();
  });

  test('has no warning at the start of the trial', async () => {
    await renderTab(createTestApp(), 'Messages');

    await screen.findByRole('heading', { name: 'Messages' });
    expect(screen.queryByText(/^Trial ends/)).toBeNull();
  });
});

describe('after the number is released', () => {
  const createReleasedApp = () =>
    createTestApp({ account: { ...buildExpiredAccount(), phoneNumber: null } });

  test('the status pill opens the paywall', async () => {
    await renderTab(createReleasedApp(), 'Messages');

    await pressButton('No number');

    expect(await screen.findByRole('heading', { name: 'Your line is paused' })).toBeOnTheScreen();
  });

  test('Availability offers a new number instead of its rules', async () => {
    await renderApp(createReleasedApp(), 'Availability');

    expect(await screen.findByRole('button', { name: 'Get a new number' })).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  test('after an unpaid trial it offers to subscribe, not to renew', async () => {
    const app = createTestApp();
    await app.subscriptions.startTrial();
    app.subscriptions.advanceClock(8);

    await renderApp(app, 'Paywall');

    expect(
      await screen.findByRole('button', { name: 'Subscribe for $14.99/month' }),
    ).toBeOnTheScreen();
  });

  test('it counts the days until the number is released', async () => {
    await renderApp(createTestApp({ account: buildExpiredAccount() }), 'Paywall');

    expect(await screen.findByText('26 days to keep your number')).toBeOnTheScreen();
  });

  test('a renewal closes it', async () => {
    await renderApp(createTestApp({ account: buildExpiredAccount() }), 'Paywall');

    await pressButton('Renew for $14.99/month');

    expect(await screen.findByRole('tab', { name: 'Business' })).toBeOnTheScreen();
  });

  test('a renewal after the release opens the number picker', async () => {
    const app = createTestApp({ account: { ...buildExpiredAccount(), phoneNumber: null } });
    await renderApp(app, 'Paywall');

    await pressButton('Renew for $14.99/month');

    expect(await screen.findByText('Pick your number')).toBeOnTheScreen();
  });

  test('its emergency link opens the phone’s own dialer', async () => {
    const app = createTestApp({ account: buildExpiredAccount() });
    await renderApp(app, 'Paywall');

    await pressButton('Emergency call');
    await pressButton('Call 911');

    expect(app.services.system.openPhoneDialer).toHaveBeenCalledWith('911');
  });
});
