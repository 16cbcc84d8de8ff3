import type { CallSession } from 'expo-callkit-telecom';
import { AppRegistry } from 'react-native';

import { buildRingingSession } from '../../../dev/testing/systemCallSession';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';
import { registerDeclineTask } from './declineTask';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

/** Runs the task as Android does after `session` has ended, and returns the decline requests. */
async function runTask({ services, server }: TestApp, session: CallSession) {
  registerDeclineTask(services);
  const task = registerHeadlessTask.mock.lastCall?.[1]();
  await task?.({ payload: JSON.stringify({ id: session.id, session }) });
  return server.getRequests('post', '/calls/{id}/decline');
}

test('an incoming call is declined under its server ID', async () => {
  const requests = await runTask(createTestApp(), buildRingingSession());

  expect(requests).toMatchObject([{ path: { id: 'call-1' } }]);
});

test('an outgoing call is not declined', async () => {
  const session = buildRingingSession({ origin: 'outgoingApp', incomingCallEvent: undefined });

  expect(await runTask(createTestApp(), session)).toEqual([]);
});

test('a phone that is signed out sends nothing', async () => {
  const app = createTestApp({ isSignedIn: false });

  expect(await runTask(app, buildRingingSession())).toEqual([]);
});

test('the task finishes when the server refuses the decline', async () => {
  const app = createTestApp();
  app.server.rejectRoute('post', '/calls/{id}/decline', 503, 'service_unavailable');

  await expect(runTask(app, buildRingingSession())).resolves.toHaveLength(1);
});
