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

test('an e-mail address cannot add parameters to the mail draft', async () => {
  await nativeSystem.composeEmail('ana?bcc=x@example.com');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:ana%3Fbcc%3Dx@example.com');
});

test('an authorization resolves to the URL that reopened the app', async () => {
  const url = 'shopbell://square?code=1';
  jest.mocked(WebBrowser.openAuthSessionAsync).mockResolvedValue({ type: 'success', url });

  const finalUrl = await nativeSystem.openAuthorizationPage(
    'https://example.com',
    'shopbell://square',
  );

  expect(finalUrl).toBe(url);
});

test('a closed authorization page resolves to null', async () => {
  const type = WebBrowser.WebBrowserResultType.CANCEL;
  jest.mocked(WebBrowser.openAuthSessionAsync).mockResolvedValue({ type });

  const finalUrl = await nativeSystem.openAuthorizationPage(
    'https://example.com',
    'shopbell://square',
  );

  expect(finalUrl).toBeNull();
});
