import { act, render, screen, waitFor } from '@testing-library/react-native';

import { buildRingingCall } from '../../dev/fakes/api/calls';
import { pressButton } from '../../dev/testing/press';
import { renderApp } from '../../dev/testing/render';
import { createTestApp, type TestApp } from '../../dev/testing/testApp';
import { App } from '../App';
import { showSignIn } from '../auth/sessionStore';

let app: TestApp;

beforeEach(async () => {
  app = createTestApp();
  app.records.calls.push(buildRingingCall());
  await renderApp(app);
  await pressButton('Answer');
  await screen.findByRole('timer');
});

test('a call keeps its audio when Android destroys the activity', () => {
  screen.unmount();

  expect(app.services.callMedia.isOpen).toBe(true);
});

test('a call without an activity ends when the customer hangs up', async () => {
  screen.unmount();
  const call = Object.assign(app.records.calls[0]!, { state: 'ended' });

  app.server.emitEvent({ type: 'call_changed', callId: call.id, threadId: call.threadId });

  await waitFor(() => expect(app.services.callMedia.isOpen).toBe(false));
});

test('a call is on screen again when Android recreates the activity', async () => {
  screen.unmount();

  render(<App services={app.services} />);

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('a call ends with the sign-in session', async () => {
  await act(async () => showSignIn());

  expect(app.services.callMedia.isOpen).toBe(false);
});
