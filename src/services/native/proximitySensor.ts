import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { ProximitySensorService } from '../proximitySensor';

/** `InCallManager.start` is never called, because the system call UI owns the audio session. */
export const nativeProximitySensor: ProximitySensorService = {
  startMonitoring() {
    // iOS switches the screen by itself and ignores both commands.
    const subscription = DeviceEventEmitter.addListener(
      'Proximity',
      ({ isNear }: { isNear: boolean }) =>
        isNear ? InCallManager.turnScreenOff() : InCallManager.turnScreenOn(),
    );
    InCallManager.startProximitySensor();

    return () => {
      subscription.remove();
      InCallManager.stopProximitySensor();
      InCallManager.turnScreenOn();
    };
  },
};
