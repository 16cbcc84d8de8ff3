import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCampaign } from '../../../dev/fakes/api/campaigns';
import { buildLabel } from '../../../dev/fakes/api/contacts';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, renderTab } from '../../../dev/testing/render';
import { rejectStalledResponses, stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp } from '../../../dev/testing/testApp';

async function renderLabels(labels = [buildLabel({ contactCount: 128 })]) {
  const app = createTestApp();
  app.records.labels.push(...labels);
  await renderApp(app, 'Labels');
  return app;
}

async function enterLabelName(name: string) {
  const field = await screen.findByLabelText('Label name');
  await act(async () => fireEvent.changeText(field, name));
}

test('a label shows its contact count', async () => {
  await renderLabels();

  expect(await screen.findByRole('button', { name: /Clients/ })).toHaveTextContent(/128 contacts/);
});

test('a new label starts with an unused color', async () => {
  const app = await renderLabels([buildLabel({ color: '#0E9888' })]);
  await pressButton('New label');
  await enterLabelName('Leads');

  await pressButton('Save label');

  await screen.findByText('2 of 50');
  expect(app.records.labels[1]).toMatchObject({ name: 'Leads', color: '#2C9A45' });
});

test('an edit saves the name and the color', async () => {
  const app = await renderLabels();
  await pressButton(/Clients/);
  await enterLabelName('Customers');
  await pressControl('radio', 'Green');

  await pressButton('Save label');

  await waitFor(() =>
    expect(app.records.labels).toMatchObject([{ name: 'Customers', color: '#2C9A45' }]),
  );
});

test('a name of 31 characters is marked while typing', async () => {
  await renderLabels();
  await pressButton('New label');

  await enterLabelName('é'.repeat(31));

  expect(await screen.findByText('Use 30 characters or fewer')).toBeOnTheScreen();
});

test('a name that the server finds taken is marked', async () => {
  const app = await renderLabels();
  app.server.rejectRoute('post', '/labels', 409, 'label_name_taken');
  await pressButton('New label');
  await enterLabelName('clients');

  await pressButton('Save label');

  expect(await screen.findByText('You already have a label with this name')).toBeOnTheScreen();
});

test('a label is deleted after a confirmation', async () => {
  await renderLabels();
  await pressButton(/Clients/);

  await pressButton('Delete');
  await pressButton('Delete label');

  expect(await screen.findByText('No labels yet')).toBeOnTheScreen();
});

test('the confirmation of a deletion counts the label’s scheduled campaigns', async () => {
  const app = createTestApp();
  app.records.labels.push(buildLabel());
  app.records.campaigns.push(buildCampaign({ state: 'scheduled' }));
  await renderTab(app, 'Business');
  await screen.findByText('1 scheduled');
  await pressButton(/^Labels/);
  await pressButton(/Clients/);

  await pressButton('Delete');

  expect(await screen.findByText(/1 scheduled campaign will no longer go/)).toBeOnTheScreen();
});

test('a deletion that fails after the editor was closed is reported', async () => {
  const app = await renderLabels();
  app.server.handle('delete', '/labels/{id}', stallResponse);
  await pressButton(/Clients/);
  await pressButton('Delete');
  await pressButton('Delete label');
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText('Edit label', { hidden: true })).toBeNull());

  rejectStalledResponses();

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
});

test('a tap outside the editor asks before discarding a typed name', async () => {
  await renderLabels();
  await pressButton('New label');
  await enterLabelName('Leads');

  await pressButton('Dismiss');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Label name')).toHaveDisplayValue('Leads');
});

test('at 50 labels, New label explains the limit', async () => {
  await renderLabels(Array.from({ length: 50 }, (_, index) => buildLabel({ id: String(index) })));

  await pressButton('New label');

  expect(await screen.findByText(/You can have up to 50 labels/)).toBeOnTheScreen();
});
