import { formatPhoneNumber } from '../lib/phone';
import { useServices } from '../services/useServices';
import { useAccount } from './useAccount';

/** Returns a function that opens the share sheet with an invitation to call or text `e164`. */
export function useShareNumber(): (e164: string) => Promise<void> {
  const { system } = useServices();
  const name = useAccount().business?.displayName ?? 'us';
  return (e164) => system.shareText(`Call or text ${name} at ${formatPhoneNumber(e164)}`);
}
