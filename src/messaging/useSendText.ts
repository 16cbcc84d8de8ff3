import { useOutboundGuard } from '../account/useOutboundGuard';
import { enqueueText } from './outbox/store';

/** Returns a function that queues a text without a composer, or opens the paywall when expired. */
export function useSendText(): (text: { remoteNumber: string; body: string }) => void {
  const guardOutbound = useOutboundGuard();
  return ({ remoteNumber, body }) =>
    guardOutbound(() => enqueueText(remoteNumber, { body, images: [] }));
}
