import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { nativeProximitySensor } from './proximitySensor';

jest.mock('react-native-incall-manager');

let stopMonitoring: () => void;

beforeEach(() => {
  stopMonitoring = nativeProximitySensor.startMonitoring();
});

afterEach(() => stopMonitoring());

test('monitoring starts the sensor without taking over the audio session', () => {
  expect(InCallManager.startProximitySensor).toHaveBeenCalled();
  expect(InCallManager.start).not.toHaveBeenCalled();
});

test.each([
  [true, 'turnScreenOff'],
  [false, 'turnScreenOn'],
] as const)('a reading with isNear %s calls %s', (isNear, expectedMethod) => {
  DeviceEventEmitter.emit('Proximity', { isNear });

  expect(InCallManager[expectedMethod]).toHaveBeenCalled();
});

test('stopping at the ear turns the screen on again', () => {
  DeviceEventEmitter.emit('Proximity', { isNear: true });

  stopMonitoring();

  expect(InCallManager.turnScreenOn).toHaveBeenCalled();
});
