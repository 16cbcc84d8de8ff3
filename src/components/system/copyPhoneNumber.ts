import * as Clipboard from 'expo-clipboard';

import { formatPhoneNumber } from '../../lib/phone';
import { showToast } from '../ui';

export async function copyPhoneNumber(e164: string): Promise<void> {
  await Clipboard.setStringAsync(formatPhoneNumber(e164));
  showToast('Number copied');
}
