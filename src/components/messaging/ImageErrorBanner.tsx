import { getImageErrorText, ImageError } from '../../messaging/localImages';
import { useServices } from '../../services/useServices';
import { Banner, useAnnouncement, type BannerProps } from '../ui';

interface ImageErrorBannerProps extends Pick<BannerProps, 'style'> {
  error: Error;
  onDismiss: () => void;
}

export function ImageErrorBanner({ error, onDismiss, style }: ImageErrorBannerProps) {
  const { system } = useServices();
  const title = getImageErrorText(error);
  const isCameraDenied = error instanceof ImageError && error.code === 'camera_denied';
  useAnnouncement(title);

  function openSettings() {
    onDismiss();
    system.openSettings();
  }

  const action = isCameraDenied
    ? { label: 'Settings', onPress: openSettings }
    : { label: 'OK', onPress: onDismiss };
  return <Banner tone="danger" icon="alert-circle" title={title} action={action} style={style} />;
}
