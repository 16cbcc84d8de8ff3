import type { ComponentType } from 'react';

import type { ApiClient } from '../api/client';
import type { ServerTransport } from '../api/transport';
import type { AddressBookService } from './addressBook';
import type { AudioPlaybackService } from './audioPlayback';
import type { AudioRecorderService } from './audioRecorder';
import type { CallMediaService } from './callMedia';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileService } from './files';
import type { IdentityService } from './identity';
import type { ImageService } from './images';
import type { ProximitySensorService } from './proximitySensor';
import type { PushService } from './push';
import type { SubscriptionService } from './subscription';
import type { SystemService } from './system';
import type { SystemCallService } from './systemCalls';
import type { TokenStorage } from './tokenStorage';
import type { UploadService } from './uploads';

/**
 * Everything that differs between a phone, the browser preview and a test. The interfaces are
 * declared in this directory without native imports; `native/` implements them for a phone.
 */
export interface Services {
  transport: ServerTransport;
  tokenStorage: TokenStorage;
  identity: IdentityService;
  push: PushService;
  createSubscriptionService: (api: ApiClient) => SubscriptionService;
  callMedia: CallMediaService;
  systemCalls: SystemCallService;
  proximitySensor: ProximitySensorService;
  system: SystemService;
  addressBook: AddressBookService;
  files: FileService;
  images: ImageService;
  uploads: UploadService;
  audioPlayback: AudioPlaybackService;
  audioRecorder: AudioRecorderService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
