import { createNativeServices } from './src/nativeServices';
import { registerApp } from './src/registerApp';

registerApp(createNativeServices(process.env.EXPO_PUBLIC_API_URL));
