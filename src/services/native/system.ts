import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Appearance, Share } from 'react-native';

import type { SystemService } from '../system';

export const nativeSystem: SystemService = {
  openSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  async openAuthorizationPage(url, returnUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  async composeEmail(address) {
    await Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);
  },
  async openPhoneDialer(number) {
    await Linking.openURL(`tel:${number}`);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
