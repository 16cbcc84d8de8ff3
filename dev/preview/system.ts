import { showToast } from '../../src/components/ui';
import type { SystemService } from '../../src/services/system';
import { openAuthorizationPage } from './authorizationPage';

/** A browser has no Settings page, dialer or share sheet, so a toast names what a phone does. */
export const previewSystem: SystemService = {
  openSettings: async () => showToast('On a phone, this opens Settings'),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openAuthorizationPage,
  composeEmail: async (address) => showToast(`On a phone, this writes to ${address}`),
  openPhoneDialer: async (number) => showToast(`On a phone, this dials ${number}`),
  shareText: async (text) => showToast(`On a phone, this shares “${text}”`),
  setAppearance(appearance) {
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
};
