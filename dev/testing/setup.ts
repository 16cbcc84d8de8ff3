import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles' }],
}));

// FlashList renders no rows until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React Native's mock reports a font scale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// Query updates arrive from timers. Inside `act`, their effects have run before a test goes on.
// While an async `act` is flushing, a second `act` would close its queue, so the update joins it.
notifyManager.setNotifyFunction((notify) => {
  const isInsideAct = Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT');
  return isInsideAct ? notify() : act(notify);
});

// TanStack Query's timers (cache expiry, throttled writes) must not outlive their test.
const queryTimers = new Set<NodeJS.Timeout>();
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay);
    queryTimers.add(timer);
    return timer.unref();
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // Lists and navigators update from their own timers, which is no fault of a test.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  queryTimers.forEach((timer) => clearTimeout(timer));
  queryTimers.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
