import type {
  MediaStream,
  MediaStreamTrack,
  RTCPeerConnection,
} from '@livekit/react-native-webrtc';

import { nativeCallMedia } from './callMedia';

const mockTrack = { enabled: true, stop: jest.fn() } satisfies Partial<MediaStreamTrack>;
const mockStream = { getAudioTracks: jest.fn(), release: jest.fn() } satisfies Partial<MediaStream>;
let mockConnection: Partial<RTCPeerConnection>;

jest.mock('expo-audio', () => ({}));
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
