import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp } from '../../../dev/testing/testApp';

const BLOCKED_NUMBER = '+17025550199';

async function renderBlockedNumber() {
  const app = createTestApp();
  app.records.blockedNumbers.push({ remoteNumber: BLOCKED_NUMBER, contact: null });
  await renderApp(app, 'BlockedNumbers');
  return app;
}

test('Unblock clears the number’s flag', async () => {
  const { server } = await renderBlockedNumber();

  await pressButton('Unblock (702) 555-0199');

  await waitFor(() =>
    expect(server.getRequests('patch', '/number-flags')).toMatchObject([
      { body: { remoteNumber: BLOCKED_NUMBER, blocked: false } },
    ]),
  );
});

test('a row opens the number’s conversation', async () => {
  const { server } = await renderBlockedNumber();

  await pressButton(/Not in contacts/);

  await waitFor(() =>
    expect(server.getRequests('post', '/threads')[0]?.body).toEqual({
      remoteNumber: BLOCKED_NUMBER,
    }),
  );
});

test('an empty list says how to block someone', async () => {
  await renderApp(createTestApp(), 'BlockedNumbers');

  expect(await screen.findByText(/To block someone/)).toBeOnTheScreen();
});

describe('blocking a typed number', () => {
  async function submitNumber(text: string) {
    const app = await renderBlockedNumber();
    await pressButton('Block a number');
    fireEvent.changeText(await screen.findByLabelText('Phone number'), text);
    await pressButton('Block number');
    return app;
  }

  test('a full number is sent in E.164 form', async () => {
    const { server } = await submitNumber('415.555.0177');

    await waitFor(() =>
      expect(server.getRequests('patch', '/number-flags')).toMatchObject([
        { body: { remoteNumber: '+14155550177', blocked: true } },
      ]),
    );
  });

  test('a seven-digit number asks for the area code', async () => {
    await submitNumber('555-0177');

    expect(await screen.findByText('Include the area code')).toBeOnTheScreen();
  });
});
