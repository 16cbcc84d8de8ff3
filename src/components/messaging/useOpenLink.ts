import { useNavigation } from '@react-navigation/native';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import type { LinkTarget } from '../../messaging/textLinks';
import { useServices } from '../../services/useServices';

/** A number opens Shopbell's dialer, because a `tel:` link would call from the personal number. */
export function useOpenLink(): (target: LinkTarget) => void {
  const navigation = useNavigation();
  const { system } = useServices();
  const guardOutbound = useOutboundGuard();

  return (target) => {
    if ('url' in target) {
      system.openUrl(target.url);
    } else {
      guardOutbound(() => navigation.navigate('Dialer', { number: target.phoneNumber }));
    }
  };
}
