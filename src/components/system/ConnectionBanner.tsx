import { useConnectionStatus } from '../../api/connection';
import { Banner, type BannerProps } from '../ui';

const BANNERS = {
  offline: { icon: 'cloud-offline-outline', title: 'No connection' },
  unreachable: { icon: 'cloud-offline-outline', title: 'Can’t reach Shopbell' },
  slow: { icon: 'hourglass-outline', title: 'Slow connection' },
} as const;

const CACHED_CONTENT_MESSAGE = 'Showing what’s saved on this phone.';

interface ConnectionBannerProps extends Pick<BannerProps, 'style'> {
  /** What the lack of a connection means on this screen. */
  offlineMessage?: string;
}

/** Renders nothing while the server answers promptly. */
export function ConnectionBanner({
  offlineMessage = CACHED_CONTENT_MESSAGE,
  style,
}: ConnectionBannerProps) {
  const status = useConnectionStatus();
  if (status === 'online') {
    return null;
  }
  const message = status === 'slow' ? CACHED_CONTENT_MESSAGE : offlineMessage;
  return <Banner {...BANNERS[status]} message={message} style={style} />;
}
