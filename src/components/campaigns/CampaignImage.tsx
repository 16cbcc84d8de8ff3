import { Image, type ImageStyle } from 'expo-image';
import { useMemo } from 'react';
import type { StyleProp } from 'react-native';

import { useMediaSource } from '../../auth/useMediaSource';
import type { Attachment } from '../../messaging/models';
import { radii, useTheme } from '../../theme';

interface CampaignImageProps {
  attachment: Attachment;
  style: StyleProp<ImageStyle>;
}

export function CampaignImage({ attachment, style }: CampaignImageProps) {
  const { colors } = useTheme();
  const getMediaSource = useMediaSource();
  const path = attachment.thumbnailUrl ?? attachment.url;
  const source = useMemo(() => getMediaSource(path), [getMediaSource, path]);
  return (
    <Image
      accessibilityLabel="Campaign image"
      source={source}
      recyclingKey={attachment.id}
      style={[{ borderRadius: radii.tile, backgroundColor: colors.fill }, style]}
    />
  );
}
