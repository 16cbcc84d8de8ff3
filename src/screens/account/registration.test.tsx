import { fireEvent, screen } from '@testing-library/react-native';

import { buildBusiness } from '../../../dev/fakes/api/account';
import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

const REJECTION_REASON = 'The legal name doesn’t match the tax ID.';

let app: TestApp;

beforeEach(async () => {
  const business = buildBusiness({
    registrationStatus: 'rejected',
    rejectionReason: REJECTION_REASON,
  });
  app = createTestApp({ account: { business } });
  await renderApp(app, 'Registration');
});

/** Submits the form and returns the body of its request. */
async function resubmitForm() {
  await pressButton('Resubmit');
  await screen.findByText('Registration in review');
  return app.server.getRequests('put', '/business')[0]?.body;
}

test('a rejection shows its reason', async () => {
  expect(await screen.findByText(REJECTION_REASON)).toBeOnTheScreen();
});

test('a resubmission keeps the stored tax ID', async () => {
  await pressButton('Edit and resubmit');

  expect(await resubmitForm()).toMatchObject({ taxId: null });
});

test('the stored tax ID can be removed', async () => {
  await pressButton('Edit and resubmit');

  await pressButton('Remove tax ID');

  expect(await resubmitForm()).toMatchObject({ taxId: '' });
});

test('cancelling an edit asks before discarding it', async () => {
  await pressButton('Edit and resubmit');
  fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Harbor Plumbing Inc');

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
