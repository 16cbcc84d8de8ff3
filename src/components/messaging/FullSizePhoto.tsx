import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useMediaSource } from '../../auth/useMediaSource';
import { getAspectRatio } from '../../messaging/attachments';
import type { Attachment } from '../../messaging/models';
import { showErrorToast } from '../ui';

/** Fits the screen. The cached thumbnail shows through until the full-size file has loaded. */
export function FullSizePhoto({ image }: { image: Attachment }) {
  const getMediaSource = useMediaSource();
  const size = fitContainer(getAspectRatio(image), useSafeAreaFrame());
  const [thumbnailSource, source] = useMemo(
    () => [image.thumbnailUrl ?? image.url, image.url].map(getMediaSource),
    [image, getMediaSource],
  );

  return (
    <View accessible role="img" aria-label="Full-size photo" style={[size, styles.photo]}>
      <Image accessibilityLabel="" source={thumbnailSource} style={StyleSheet.absoluteFill} />
      <Image
        accessibilityLabel=""
        source={source}
        // Zooming needs every pixel.
        allowDownscaling={false}
        onError={() => showErrorToast('Couldn’t load the full-size photo')}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { pointerEvents: 'none' },
});
