import type { CallEndedEvent } from 'expo-callkit-telecom';
import { AppRegistry } from 'react-native';

import { createApiClient } from '../../api/client';
import type { Services } from '../services';

/** `DeclineTaskService.kt` in `modules/call-decline` starts the task by this name. */
const TASK_NAME = 'DeclineCall';

/**
 * Registers the Android headless task that sends a decline while the app is not running. The task's
 * `payload` is expo-callkit-telecom's `CallEndedEvent` as JSON.
 */
export function registerDeclineTask({
  transport,
  tokenStorage,
}: Pick<Services, 'transport' | 'tokenStorage'>): void {
  async function declineCall({ payload }: { payload: string }) {
    const event: CallEndedEvent = JSON.parse(payload);
    const id = event.session.incomingCallEvent?.serverCallId;
    const session = await tokenStorage.readSession();
    if (!id || !session) return;
    const api = createApiClient(transport, { token: session.token });
    // Android keeps a rejected task running until its timeout. The server's ring timeout applies.
    await api.POST('/calls/{id}/decline', { params: { path: { id } } }).catch(() => undefined);
  }

  AppRegistry.registerHeadlessTask(TASK_NAME, () => declineCall);
}
