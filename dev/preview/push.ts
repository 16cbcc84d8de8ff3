import { FakePushService } from '../fakes/FakePushService';
import { LAUNCH_PUSH_KEY, PUSH_DENIED_KEY } from './storageKeys';

export function createPreviewPush(): FakePushService {
  const isDenied = localStorage.getItem(PUSH_DENIED_KEY) === 'true';
  const push = new FakePushService(isDenied ? 'denied' : 'granted');
  const launchMessage = localStorage.getItem(LAUNCH_PUSH_KEY);
  if (launchMessage) {
    localStorage.removeItem(LAUNCH_PUSH_KEY);
    push.openMessage(JSON.parse(launchMessage));
  }
  return push;
}
