import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';

import { nativeSystem } from './system';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

test('an emergency number goes to the phone’s dialer', async () => {
  await nativeSystem.openPhoneDialer('911');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
});

test('a web page opens in the in-app browser', async () => {
  await nativeSystem.openUrl('https://example.com/terms');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://example.com/terms');
});

test('text goes to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSystem.shareText('(415) 555-0142');

  expect(Share.share).toHaveBeenCalledWith({ message: '(415) 555-0142' });
});
