import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildPhoneNumber } from '../../../dev/fakes/api/account';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';
import type { Account } from '../../account/useAccount';
import { ApiError } from '../../api/errors';

async function startOnboarding(account?: Partial<Account>) {
  const app = createTestApp({
    account: { phoneNumber: null, subscription: { state: 'none' }, ...account },
  });
  await renderApp(app);
  return app;
}

async function searchNumbers(area: string) {
  fireEvent.changeText(await screen.findByLabelText('Area code or city'), area);
}

describe('registration', () => {
  async function fillRequiredFields() {
    fireEvent.changeText(await screen.findByLabelText('Legal name'), ' Harbor Plumbing LLC ');
    await pressButton(/^State or region/);
    await pressControl('radio', 'California');
  }

  test('each missing required field shows its error', async () => {
    await startOnboarding({ business: null });

    await pressButton('Continue');

    expect(await screen.findByText('Enter your business’s legal name')).toBeOnTheScreen();
    expect(screen.getByText('Choose a state or region')).toBeOnTheScreen();
  });

  test('the details are sent with the phone’s time zone', async () => {
    const { server } = await startOnboarding({ business: null });

    await fillRequiredFields();
    await pressButton('Continue');

    await screen.findByText('Pick your number');
    expect(server.getRequests('put', '/business')[0]?.body).toMatchObject({
      legalName: 'Harbor Plumbing LLC',
      country: 'US',
      region: 'California',
      timezone: 'America/Los_Angeles',
    });
  });

  test('another country clears the region', async () => {
    await startOnboarding({ business: null });
    await fillRequiredFields();

    await pressButton(/^Country/);
    await pressControl('radio', 'Canada');

    expect(
      await screen.findByRole('button', { name: 'State or region, Select' }),
    ).toBeOnTheScreen();
  });

  test('a failed submission keeps the input', async () => {
    const { server } = await startOnboarding({ business: null });
    await fillRequiredFields();

    server.isReachable = false;
    await pressButton('Continue');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Legal name')).toHaveDisplayValue(/Harbor Plumbing LLC/);
  });
});

describe('number picker', () => {
  test('selecting a number holds it', async () => {
    await startOnboarding();

    await searchNumbers('415');
    await pressControl('radio', /555-0146/);

    expect(await screen.findByText(/^Held for/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with (415) 555-0146' })).toBeOnTheScreen();
  });

  test('a number that was taken is not selected', async () => {
    const { server } = await startOnboarding();
    server.rejectRoute('post', '/numbers/reserve', 409, 'number_unavailable');

    await searchNumbers('415');
    await pressControl('radio', /555-0146/);

    expect(await screen.findByText(/just taken/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('an area without numbers is named', async () => {
    await startOnboarding();

    await searchNumbers('907');

    expect(await screen.findByText('No numbers in “907”')).toBeOnTheScreen();
  });

  test('a released number is not preselected', async () => {
    await startOnboarding({
      phoneNumber: buildPhoneNumber({ status: 'released' }),
      subscription: { state: 'active' },
    });

    await screen.findByText('Where are your customers?');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('a subscriber gets the number without a trial', async () => {
    await startOnboarding({ subscription: { state: 'active' } });

    await searchNumbers('415');
    await pressControl('radio', /555-0146/);
    await pressButton(/^Continue with/);

    expect(await screen.findByText('Your number is ready')).toBeOnTheScreen();
  });
});

describe('trial', () => {
  async function openTrialStep() {
    const app = await startOnboarding({ phoneNumber: buildPhoneNumber({ status: 'reserved' }) });
    await pressButton(/^Continue with/);
    return app;
  }

  test('starting the trial shows the active number', async () => {
    await openTrialStep();

    await pressButton('Start free trial');

    expect(await screen.findByText('Active · Free trial ends in 7 days')).toBeOnTheScreen();
  });

  test('a reservation that another owner took returns to the picker', async () => {
    const { subscriptions, records } = await openTrialStep();
    records.account.phoneNumber = null;
    jest
      .spyOn(subscriptions, 'startTrial')
      .mockRejectedValue(new ApiError(409, { code: 'number_unavailable', message: '' }));

    await pressButton('Start free trial');

    expect(await screen.findByText('Pick your number')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

test('a finished next step is marked as done', async () => {
  const app = createTestApp();
  app.records.availability.officeHoursEnabled = true;

  await renderApp(app, 'NumberReady');

  const row = await screen.findByRole('button', { name: /Set your office hours/ });
  expect(await within(row).findByLabelText('Done')).toBeOnTheScreen();
});
