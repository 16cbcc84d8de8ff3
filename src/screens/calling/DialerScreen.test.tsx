import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { buildExpiredAccount } from '../../../dev/fakes/api/account';
import { buildContact } from '../../../dev/fakes/api/contacts';
import { pressButton } from '../../../dev/testing/press';
import { renderApp, setOnline } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const NUMBER = '+14155550118';

async function expectCallTo({ server }: TestApp, remoteNumber: string) {
  await waitFor(() =>
    expect(server.getRequests('post', '/calls')).toMatchObject([{ body: { remoteNumber } }]),
  );
}

describe('entering a number', () => {
  test('digits are formatted as they are typed', async () => {
    await renderApp(createTestApp(), 'Dialer');

    for (const digit of '41555') await pressButton(digit);

    expect(screen.getByText('(415) 55')).toBeOnTheScreen();
  });

  test('a long press on 0 enters a plus sign', async () => {
    await renderApp(createTestApp(), 'Dialer');

    fireEvent(await screen.findByRole('button', { name: '0' }), 'longPress');
    await pressButton('4');

    expect(screen.getByText('+4')).toBeOnTheScreen();
  });

  test('a pasted number with format characters is called', async () => {
    const app = createTestApp();
    jest.mocked(getStringAsync).mockResolvedValue('\u2068+1 415-555-0104\u2069');
    await renderApp(app, 'Dialer');

    await pressButton('Paste');
    await pressButton('Call');

    await expectCallTo(app, '+14155550104');
  });

  test('a local number is refused with a hint', async () => {
    await renderApp(createTestApp(), 'Dialer', { number: '5550104' });

    await pressButton('Call');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a valid number. Include the area code.',
    );
  });
});

describe('finding a contact', () => {
  test('a match by digits can be called', async () => {
    const app = createTestApp();
    app.records.contacts.push(buildContact());
    await renderApp(app, 'Dialer', { number: '0118' });

    await pressButton(/Maria Alvarez/);

    await expectCallTo(app, NUMBER);
  });

  test('a match by name can be called', async () => {
    const app = createTestApp();
    app.records.contacts.push(
      buildContact(),
      buildContact({ id: 'contact-2', name: 'Tom Becker', phones: ['+14155550125'] }),
    );
    await renderApp(app, 'Dialer');
    await pressButton('Search contacts');

    fireEvent.changeText(screen.getByPlaceholderText('Search name or number'), 'maria');
    await waitFor(() => expect(screen.queryByText('Tom Becker')).toBeNull());
    await pressButton(/Maria Alvarez/);

    await expectCallTo(app, NUMBER);
  });

  test('a failed search is reported as an error', async () => {
    const app = createTestApp();
    app.server.rejectRoute('get', '/contacts', 503, 'service_unavailable');
    await renderApp(app, 'Dialer');

    await pressButton('Search contacts');

    expect(await screen.findByText('Couldn’t search your contacts')).toBeOnTheScreen();
  });
});

describe('when a call cannot be placed', () => {
  test('calling is disabled offline', async () => {
    const app = createTestApp();
    await renderApp(app, 'Dialer', { number: NUMBER });

    await setOnline(app, false);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  });

  test('an expired subscription opens the paywall', async () => {
    await renderApp(createTestApp({ account: buildExpiredAccount() }), 'Dialer', {
      number: NUMBER,
    });

    await pressButton('Call');

    expect(await screen.findByText('Your line is paused')).toBeOnTheScreen();
  });

  test('a denied microphone leads to Settings', async () => {
    const app = createTestApp();
    app.services.callMedia.isMicrophoneGranted = false;
    await renderApp(app, 'Dialer', { number: NUMBER });

    await pressButton('Call');
    await pressButton('Open Settings');

    expect(app.services.system.openSettings).toHaveBeenCalled();
  });

  test('a refusal by the server is explained', async () => {
    const app = createTestApp();
    app.server.rejectRoute('post', '/calls', 400, 'destination_not_allowed');
    await renderApp(app, 'Dialer', { number: '+442079460958' });

    await pressButton('Call');

    expect(await screen.findByText(/can’t reach this number/)).toBeOnTheScreen();
  });

  test('a number that the line cannot reach is not offered again', async () => {
    const app = createTestApp();
    app.server.rejectRoute('post', '/calls', 400, 'destination_not_allowed');
    await renderApp(app, 'Dialer', { number: '+442079460958' });

    await pressButton('Call');
    await screen.findByText('Couldn’t connect the call');

    expect(screen.queryByRole('button', { name: 'Call again' })).toBeNull();
  });

  test('911 is not shown as a call from the business number', async () => {
    await renderApp(createTestApp(), 'Dialer', { number: '911' });
    await screen.findByText(/personal number/);

    expect(screen.queryByText(/Calling from/)).toBeNull();
  });

  test.each(['911', '112', '988'])(
    '%s reaches the phone dialer while offline and expired',
    async (number) => {
      const app = createTestApp({ account: buildExpiredAccount() });
      await renderApp(app, 'Dialer', { number });
      await setOnline(app, false);

      await pressButton('Call');

      expect(app.services.system.openPhoneDialer).toHaveBeenCalledWith(number);
    },
  );
});
