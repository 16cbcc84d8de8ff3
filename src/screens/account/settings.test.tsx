import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildPhoneNumber } from '../../../dev/fakes/api/account';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, renderTab, setOnline } from '../../../dev/testing/render';
import { rejectStalledResponses, stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import { enqueueText } from '../../messaging/outbox/store';

jest.mock('expo-clipboard');

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

describe('number details', () => {
  beforeEach(() => renderApp(app, 'NumberDetails'));

  test('Share offers the name and the number', async () => {
    await pressButton('Share');

    expect(app.services.system.shareText).toHaveBeenCalledWith(
      'Call or text Harbor Plumbing at (415) 555-0142',
    );
  });

  test('Copy puts the number on the clipboard', async () => {
    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('(415) 555-0142');
  });

  test('the display name can be changed', async () => {
    await pressButton(/^Display name/);
    fireEvent.changeText(screen.getByDisplayValue('Harbor Plumbing'), ' Harbor Heating ');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Harbor Heating/ })).toBeOnTheScreen();
  });

  test('closing the sheet asks before discarding a typed display name', async () => {
    await pressButton(/^Display name/);
    fireEvent.changeText(screen.getByDisplayValue('Harbor Plumbing'), 'Harbor Heating');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  describe('a notification tap with a typed display name', () => {
    beforeEach(async () => {
      await pressButton(/^Display name/);
      fireEvent.changeText(screen.getByDisplayValue('Harbor Plumbing'), 'Harbor Heating');
      await act(async () =>
        app.services.push.openMessage({ title: null, body: null, data: { type: 'subscription' } }),
      );
    });

    test('Keep editing keeps the name', async () => {
      await pressButton('Keep editing');

      expect(await screen.findByDisplayValue('Harbor Heating')).toBeOnTheScreen();
      expect(
        screen.queryByText('Free trial ends in 7 days', { includeHiddenElements: true }),
      ).toBeNull();
    });

    test('Discard opens the notification’s screen', async () => {
      await pressButton('Discard');

      expect(await screen.findByText('Free trial ends in 7 days')).toBeOnTheScreen();
    });
  });
});

test('a suspension by the operator is explained on the Business tab', async () => {
  app.records.account.phoneNumber = buildPhoneNumber({ status: 'suspended' });

  await renderTab(app, 'Business');

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});

test('denied notifications link to the phone’s Settings', async () => {
  app.services.push.permission = 'denied';
  await renderApp(app, 'Settings');

  await pressButton(/Your line can’t ring/);

  expect(app.services.system.openSettings).toHaveBeenCalled();
});

test('the chosen appearance also applies to system dialogs', async () => {
  await renderApp(app, 'Settings');

  await pressButton(/^Appearance/);
  await pressControl('radio', 'Dark');

  expect(app.services.system.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('an export is shared as a CSV file', async () => {
  await renderApp(app, 'Export');

  await pressButton('Export calls');

  await waitFor(() =>
    expect(app.services.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        name: expect.stringMatching(/^shopbell-calls-[\d-]+\.csv$/),
        mimeType: 'text/csv',
      }),
    ),
  );
});

test('an export that fails after the owner went back is reported', async () => {
  app.server.handle('get', '/export/{kind}', stallResponse);
  await renderApp(app, 'Export');
  await pressButton('Export calls');
  await pressButton('Back');

  rejectStalledResponses();

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
});

describe('sign out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');
  }

  beforeEach(() => renderApp(app, 'Settings'));

  test('it revokes the session and returns to Welcome', async () => {
    await signOut();

    await screen.findByRole('button', { name: 'Continue with e-mail' });
    expect(app.server.getRequests('post', '/auth/sign-out')).toHaveLength(1);
  });

  test('it warns about a text that has not been sent', async () => {
    await setOnline(app, false);
    act(() => enqueueText('+14155550101', { body: 'On my way', images: [] }));

    await pressButton('Sign out');

    expect(await screen.findByText('1 text hasn’t been sent')).toBeOnTheScreen();
  });

  test('it keeps the session when the server cannot revoke it', async () => {
    app.server.isReachable = false;

    await signOut();

    await screen.findByText(/^No connection\./);
    expect(app.services.tokenStorage.session).not.toBeNull();
  });

  test('a failure after the owner went back is reported', async () => {
    app.server.handle('post', '/auth/sign-out', stallResponse);
    await signOut();
    await pressButton('Back');

    rejectStalledResponses();

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await renderApp(app, 'Settings');
    await pressButton('Delete account');
  });

  async function confirmDeletion(text: string) {
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
    await pressButton('Delete account');
  }

  test('the button is disabled until the word is typed', () => {
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELET');

    expect(screen.getByLabelText('Delete account')).toBeDisabled();
  });

  test('the word is accepted in any case', async () => {
    await confirmDeletion('Delete ');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });

  test('a failure is explained and keeps the session', async () => {
    app.server.rejectRoute('delete', '/account', 503, 'service_unavailable');

    await confirmDeletion('DELETE');

    await screen.findByText(/having trouble/);
    expect(app.services.tokenStorage.session).not.toBeNull();
  });

  test('a failure after the sheet was dismissed is reported', async () => {
    app.server.handle('delete', '/account', stallResponse);
    await confirmDeletion('DELETE');
    await pressButton('Dismiss');

    rejectStalledResponses();

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  });
});
