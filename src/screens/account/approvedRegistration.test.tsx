import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';

async function submitChange(fieldLabel: string, text: string) {
  const app = createTestApp();
  await renderApp(app, 'EditRegistration');
  fireEvent.changeText(await screen.findByLabelText(fieldLabel), text);
  await pressButton('Resubmit');
  await screen.findByText(/^(Saved|Sent for review)$/);
  return app.records.account.business;
}

test('a new display name keeps the approval', async () => {
  const business = await submitChange('Display name', 'Harbor');

  expect(business).toMatchObject({ displayName: 'Harbor', registrationStatus: 'approved' });
});

test('a new legal name is sent for review', async () => {
  const business = await submitChange('Legal name', 'Harbor Inc');

  expect(business).toMatchObject({ legalName: 'Harbor Inc', registrationStatus: 'pending' });
});
