import { createNativeServices } from '../src/nativeServices';
import { registerApp } from '../src/registerApp';
import { createDevIdentityService, DEMO_EMAIL } from './fakes/devIdentity';
import { FakePushService } from './fakes/FakePushService';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// The dev server reaches neither the identity providers nor a push gateway.
registerApp({
  ...createNativeServices(apiUrl),
  identity: createDevIdentityService(apiUrl, () => DEMO_EMAIL),
  push: new FakePushService(),
});
