import type { Schemas } from '../../src/api/types';
import type { IdentityCredential, IdentityProvider } from '../../src/services/identity';
import type { Services } from '../../src/services/services';
import { createInMemoryApi } from '../fakes/api';
import { buildAccount, TEST_SESSION } from '../fakes/api/account';
import { FakeAddressBook } from '../fakes/FakeAddressBook';
import { FakeAudioPlayback } from '../fakes/FakeAudioPlayback';
import { FakeAudioRecorder } from '../fakes/FakeAudioRecorder';
import { FakeCallMedia } from '../fakes/FakeCallMedia';
import { FakeProximitySensor } from '../fakes/FakeProximitySensor';
import { FakePushService } from '../fakes/FakePushService';
import { FakeSubscriptionService } from '../fakes/FakeSubscriptionService';
import { FakeSystemCalls } from '../fakes/FakeSystemCalls';
import { FakeTokenStorage } from '../fakes/FakeTokenStorage';
import { PreviewDateTimePicker } from '../preview/PreviewDateTimePicker';
import { createImageServices } from './imageServices';

interface TestAppOptions {
  /** Overrides for `buildAccount`. */
  account?: Partial<Schemas['Account']>;
  isSignedIn?: boolean;
}

export type TestApp = ReturnType<typeof createTestApp>;

/** Creates the in-memory API and a fake of every service. Arrange them, then render. */
export function createTestApp({ account, isSignedIn = true }: TestAppOptions = {}) {
  const { server, records } = createInMemoryApi(buildAccount(account));
  const subscriptions = new FakeSubscriptionService(records.account);
  const services = {
    transport: server,
    tokenStorage: new FakeTokenStorage(isSignedIn ? { ...TEST_SESSION } : null),
    identity: {
      listProviders: jest.fn((): IdentityProvider[] => ['apple', 'google']),
      requestCredential: jest.fn(async (): Promise<IdentityCredential | null> => ({
        idToken: 'test-id-token',
      })),
    },
    push: new FakePushService(),
    createSubscriptionService: () => subscriptions,
    callMedia: new FakeCallMedia(),
    systemCalls: new FakeSystemCalls(),
    proximitySensor: new FakeProximitySensor(),
    system: {
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      openAuthorizationPage: jest.fn(
        async (): Promise<string | null> => 'shopbell://square?code=test-code&state=test-state',
      ),
      composeEmail: jest.fn(async () => {}),
      openPhoneDialer: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      setAppearance: jest.fn(),
    },
    addressBook: new FakeAddressBook(),
    files: {
      readFile: jest.fn(async (uri: string) => new Blob([uri])),
      persistFile: jest.fn(async (uri: string) => uri),
      getFileUri: (name: string) => name,
      deleteFile: jest.fn(async (_name: string) => {}),
      deleteAccountFiles: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    ...createImageServices(),
    audioPlayback: new FakeAudioPlayback(),
    audioRecorder: new FakeAudioRecorder(),
    DateTimePicker: PreviewDateTimePicker,
  } satisfies Services;

  return { server, records, services, subscriptions };
}
