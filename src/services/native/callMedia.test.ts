import type {
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
} from '@livekit/react-native-webrtc';
import { PermissionStatus, type PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { nativeCallMedia } from './callMedia';

const mockTrack = { enabled: true, stop: jest.fn() } satisfies Partial<MediaStreamTrack>;
const mockStream = { getAudioTracks: jest.fn(), release: jest.fn() } satisfies Partial<MediaStream>;
let mockConnection: Partial<RTCPeerConnection>;

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('@livekit/react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: async () => mockStream },
  RTCPeerConnection: jest.fn(() => mockConnection),
}));

async function openSession() {
  mockStream.getAudioTracks.mockReturnValue([mockTrack]);
  mockConnection = {
    addTrack: jest.fn(),
    close: jest.fn(),
    createOffer: jest.fn(async () => ({ sdp: 'offer' })),
    setLocalDescription: jest.fn(),
    setRemoteDescription: async (remoteDescription) =>
      void Object.assign(mockConnection, { remoteDescription }),
  };
  return nativeCallMedia.openSession({ iceServers: [], onConnectionChange: jest.fn() });
}

function buildPermission(status: PermissionStatus): PermissionResponse {
  return {
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
  };
}

test('a granted microphone is not requested again', async () => {
  jest
    .mocked(getRecordingPermissionsAsync)
    .mockResolvedValue(buildPermission(PermissionStatus.GRANTED));

  expect(await nativeCallMedia.requestMicrophone()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('an undetermined microphone is requested', async () => {
  jest
    .mocked(getRecordingPermissionsAsync)
    .mockResolvedValue(buildPermission(PermissionStatus.UNDETERMINED));
  jest
    .mocked(requestRecordingPermissionsAsync)
    .mockResolvedValue(buildPermission(PermissionStatus.GRANTED));

  expect(await nativeCallMedia.requestMicrophone()).toBe(true);
});

test('only an offer after the first answer restarts ICE', async () => {
  const session = await openSession();

  await session.createOffer();
  await session.acceptAnswer('answer');
  await session.createOffer();

  expect(mockConnection.createOffer).toHaveBeenNthCalledWith(1, { iceRestart: false });
  expect(mockConnection.createOffer).toHaveBeenNthCalledWith(2, { iceRestart: true });
});

test('muting disables the microphone track', async () => {
  const session = await openSession();

  session.setMuted(true);

  expect(mockTrack.enabled).toBe(false);
});

test('closing releases the connection and the microphone', async () => {
  const session = await openSession();

  session.close();

  expect(mockConnection.close).toHaveBeenCalled();
  expect(mockStream.release).toHaveBeenCalled();
});
