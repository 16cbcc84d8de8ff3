import { createNetworkTransport } from '../../src/api/transport';
import { registerApp } from '../../src/registerApp';
import { nativeAudioPlayback } from '../../src/services/native/audioPlayback';
import { nativeImages } from '../../src/services/native/images';
import { createServerSubscriptionService } from '../../src/services/serverSubscription';
import { createDevIdentityService, DEMO_EMAIL } from '../fakes/devIdentity';
import { FakeProximitySensor } from '../fakes/FakeProximitySensor';
import { FakeSystemCalls } from '../fakes/FakeSystemCalls';
import { previewAddressBook } from './addressBook';
import { previewAudioRecorder } from './audioRecorder';
import { previewCallMedia } from './callMedia';
import { previewFiles } from './files';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createPreviewPush } from './push';
import { setRingtonePlaying } from './ringtone';
import { API_URL_KEY } from './storageKeys';
import { previewSystem } from './system';
import { previewTokenStorage } from './tokenStorage';
import { previewUploads } from './uploads';

const apiUrl = localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL;

registerApp({
  transport: createNetworkTransport(apiUrl),
  tokenStorage: previewTokenStorage,
  identity: createDevIdentityService(apiUrl, () =>
    prompt('E-mail address of the test Apple or Google account', DEMO_EMAIL),
  ),
  push: createPreviewPush(),
  createSubscriptionService: (api) => createServerSubscriptionService(api, previewSystem),
  callMedia: previewCallMedia,
  systemCalls: new FakeSystemCalls(setRingtonePlaying),
  proximitySensor: new FakeProximitySensor(),
  system: previewSystem,
  addressBook: previewAddressBook,
  files: previewFiles,
  images: nativeImages,
  uploads: previewUploads,
  audioPlayback: nativeAudioPlayback,
  audioRecorder: previewAudioRecorder,
  DateTimePicker: PreviewDateTimePicker,
});
