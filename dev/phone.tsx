import { createNativeServices } from '../src/nativeServices';
import { registerApp } from '../src/registerApp';
import { FakePushService } from './fakes/FakePushService';

registerApp({
  ...createNativeServices(process.env.EXPO_PUBLIC_API_URL),
  // The dev server reaches no push gateway.
  push: new FakePushService(),
});
