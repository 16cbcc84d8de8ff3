import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, setOnline } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

function getLastRequest({ server }: TestApp) {
  return server.getRequests('post', '/routing/evaluate').at(-1)?.body;
}

test('the server’s steps are numbered without the suspension rule', async () => {
  const app = createTestApp();
  app.records.routingEvaluation.steps = [
    { rule: 'suspended', result: 'no_match' },
    { rule: 'do_not_disturb', result: 'disabled' },
  ];

  await renderApp(app, 'RuleTest');

  expect(await screen.findByRole('listitem')).toHaveTextContent('1Do not disturbOff');
});

test('a typed number that is not saved can be tested', async () => {
  const app = createTestApp();
  await renderApp(app, 'RuleTest');
  await pressButton(/Who/);

  fireEvent.changeText(screen.getByLabelText('Name or number'), '415.555.0177');
  await pressButton('(415) 555-0177');

  await waitFor(() => expect(getLastRequest(app)).toMatchObject({ remoteNumber: '+14155550177' }));
});

test('a picked time is read in the business’s zone', async () => {
  const app = createTestApp();
  app.records.availability.timezone = 'Asia/Tokyo';
  await renderApp(app, 'RuleTest');
  await pressButton(/Today, 7:41 AM/);
  await pressButton('Done');

  await pressControl('radio', 'PM');
  await pressButton('Done');

  await waitFor(() =>
    expect(getLastRequest(app)).toMatchObject({ timestamp: '2027-03-10T10:41:00.000Z' }),
  );
});

test('offline, a changed test shows an error instead of the previous result', async () => {
  const app = createTestApp();
  await renderApp(app, 'RuleTest');
  await screen.findByText('Your phone rings');
  await setOnline(app, false);

  await pressControl('radio', 'A text');

  expect(await screen.findByText('Couldn’t run the test')).toBeOnTheScreen();
  expect(screen.queryByText('Your phone rings')).toBeNull();
});
