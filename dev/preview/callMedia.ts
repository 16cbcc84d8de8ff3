import type { CallMediaService } from '../../src/services/callMedia';
import { createPeerSession } from '../../src/services/peerSession';

export const previewCallMedia: CallMediaService = {
  async requestMicrophone() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch {
      return false;
    }
  },

  async openSession({ iceServers, onConnectionChange }) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const tracks = stream.getAudioTracks();
    const connection = new RTCPeerConnection({ iceServers });
    for (const track of tracks) connection.addTrack(track, stream);

    // A browser plays a remote track only through a media element.
    const audio = document.body.appendChild(new Audio());
    audio.id = 'call-audio';
    audio.autoplay = true;
    connection.ontrack = ({ track }) => {
      audio.srcObject = new MediaStream([track]);
    };

    const session = createPeerSession(connection, tracks, onConnectionChange);
    return {
      ...session,
      close() {
        session.close();
        audio.remove();
      },
    };
  },
};
