import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listAvailabilityUpdates } from '../../../dev/testing/availability';
import { pressButton, pressControl } from '../../../dev/testing/press';
import { renderApp, setOnline } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

const SPAM_SWITCH = 'Block spam calls';

let app: TestApp;

beforeEach(() => {
  app = createTestApp();
});

describe('Availability', () => {
  test('two quick changes each send only their own field', async () => {
    await renderApp(app, 'Availability');

    await pressControl('switch', SPAM_SWITCH);
    await pressControl('radio', 'Voicemail');

    await waitFor(() =>
      expect(listAvailabilityUpdates(app)).toEqual([
        { spamBlock: false },
        { offHoursAction: 'voicemail' },
      ]),
    );
  });

  test('a switch moves before the server answers', async () => {
    let sendResponse = () => {};
    app.server.handle('put', '/availability', async () => {
      await new Promise<void>((resolve) => (sendResponse = resolve));
      return app.records.availability;
    });
    await renderApp(app, 'Availability');

    await pressControl('switch', SPAM_SWITCH);

    expect(
      await screen.findByRole('switch', { name: SPAM_SWITCH, checked: false }),
    ).toBeOnTheScreen();
    await act(async () => sendResponse());
  });

  test('an offline change is reverted and reported', async () => {
    await renderApp(app, 'Availability');
    await screen.findByText(SPAM_SWITCH);
    await setOnline(app, false);

    await pressControl('switch', SPAM_SWITCH);

    expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: SPAM_SWITCH, checked: true }),
    ).toBeOnTheScreen();
  });

  test('a change on another phone appears after its event', async () => {
    await renderApp(app, 'Availability');
    await screen.findByText('Unknown callers');

    app.records.availability.screening = 'ask_name';
    await act(async () => app.server.emitEvent({ type: 'availability_changed' }));

    expect(await screen.findByText('Ask for name')).toBeOnTheScreen();
  });
});

describe('Office hours', () => {
  test('turning hours off keeps the week for later', async () => {
    const { weekly } = app.records.availability;
    await renderApp(app, 'OfficeHours');

    await pressControl('switch', 'Use office hours');
    await pressButton('Save');

    await waitFor(() =>
      expect(listAvailabilityUpdates(app)).toMatchObject([{ officeHoursEnabled: false, weekly }]),
    );
  });

  test('a closing time before the opening time is marked as the next day', async () => {
    await renderApp(app, 'OfficeHours');

    await pressButton('Monday closes at 6:00 PM');
    await pressControl('radio', 'AM');
    await pressButton('Done');

    expect(screen.getByText('Ends the next day')).toBeOnTheScreen();
  });

  test('a week without an open day shows a warning', async () => {
    app.records.availability.weekly = [];

    await renderApp(app, 'OfficeHours');

    expect(await screen.findByText('Closed all week')).toBeOnTheScreen();
  });

  test('cancelling asks before it discards an edit', async () => {
    await renderApp(app, 'OfficeHours');
    await pressControl('switch', 'Open on Sunday');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a failed save keeps the edit', async () => {
    await renderApp(app, 'OfficeHours');
    await pressControl('switch', 'Open on Sunday');
    await setOnline(app, false);

    await pressButton('Save');

    await screen.findByText(/^No connection\./);
    expect(screen.getByRole('switch', { name: 'Open on Sunday' })).toBeChecked();
  });
});

describe('Auto-reply', () => {
  test('a text of 1,600 emoji is saved to its own field', async () => {
    const text = '🔧'.repeat(1600);
    await renderApp(app, 'AutoReply', { field: 'dndReply' });

    fireEvent.changeText(await screen.findByLabelText('Auto-reply text'), text);
    await pressButton('Save auto-reply');

    await waitFor(() => expect(listAvailabilityUpdates(app)).toEqual([{ dndReply: text }]));
  });

  test('a text of 1,601 characters cannot be saved', async () => {
    await renderApp(app, 'AutoReply', { field: 'offHoursReply' });

    fireEvent.changeText(await screen.findByLabelText('Auto-reply text'), 'a'.repeat(1601));

    expect(screen.getByRole('button', { name: 'Save auto-reply' })).toBeDisabled();
  });

  test('the off-hours reply’s switch selects the Auto-reply action', async () => {
    app.records.availability.offHoursAction = 'voicemail';
    await renderApp(app, 'AutoReply', { field: 'offHoursReply' });

    await pressControl('switch', /Reply when you’re closed/);

    await waitFor(() =>
      expect(listAvailabilityUpdates(app)).toEqual([{ offHoursAction: 'auto_reply' }]),
    );
  });

  test('without office hours, the off-hours reply links to their editor', async () => {
    app.records.availability.officeHoursEnabled = false;
    await renderApp(app, 'AutoReply', { field: 'offHoursReply' });

    await pressButton('Set hours');

    expect(await screen.findByRole('switch', { name: 'Use office hours' })).toBeOnTheScreen();
  });

  test('the missed-call reply has its own switch', async () => {
    await renderApp(app, 'AutoReply', { field: 'missedCallReply' });

    await pressControl('switch', 'Text callers you miss');

    await waitFor(() =>
      expect(listAvailabilityUpdates(app)).toEqual([{ missedCallReplyOn: true }]),
    );
  });
});
