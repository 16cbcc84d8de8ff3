import type { ExpoConfig } from 'expo/config';

import { buildBaseConfig } from './app.base.config.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL is ${apiUrl}; a production build needs an https:// address`);
}

const baseConfig = buildBaseConfig('./assets');

export default {
  ...baseConfig,
  android: { ...baseConfig.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
} satisfies ExpoConfig;
