import { showToast } from '../ui';

export function showCallInProgressToast(): void {
  showToast('Finish your current call first', { icon: 'call' });
}

export function showOfflineCallToast(): void {
  showToast('No connection', {
    icon: 'cloud-offline-outline',
    message: 'Calls need Wi-Fi or mobile data.',
  });
}
