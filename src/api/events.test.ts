import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';

import { renderAppHook } from '../../dev/testing/render';
import { createTestApp } from '../../dev/testing/testApp';

function emitNetworkType(type: NetInfoStateType) {
  for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
    listener({ type, isConnected: true } as NetInfoState);
  }
}

test.each([
  [NetInfoStateType.cellular, 1],
  [NetInfoStateType.wifi, 0],
])('a report of %s after Wi-Fi opens %i new event sockets', async (type, expectedCount) => {
  const app = createTestApp();
  await renderAppHook(app, () => null);
  emitNetworkType(NetInfoStateType.wifi);
  const connectEvents = jest.spyOn(app.server, 'connectEvents');

  emitNetworkType(type);

  expect(connectEvents).toHaveBeenCalledTimes(expectedCount);
});
