import { showToast } from '../ui';

export function showCallInProgressToast(): void {
  showToast('Finish your current call first', { icon: 'call' });
}
