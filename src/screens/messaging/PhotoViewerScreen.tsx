import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { FullSizePhoto } from '../../components/messaging/FullSizePhoto';
import { showRequestError } from '../../components/system/showRequestError';
import { Button, IconButton, Text } from '../../components/ui';
import { toSharedMedia } from '../../messaging/attachments';
import type { Attachment } from '../../messaging/models';
import { useShareMedia } from '../../messaging/useShareMedia';
import { createThemedStyles, darkColors, radii, sizes, spacing } from '../../theme';

const MAX_ZOOM_SCALE = 4;
const DISMISS_DISTANCE = 120;

type PhotoViewerScreenProps = StaticScreenProps<{ images: Attachment[]; index: number }>;

export function PhotoViewerScreen({ route }: PhotoViewerScreenProps) {
  const { images, index: initialIndex } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const sharing = useShareMedia();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const closeViewer = () => navigation.goBack();

  function handleVerticalPull({ translateY, released }: VerticalPullOptions) {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) {
      scheduleOnRN(closeViewer);
    }
  }

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <Gallery
        data={images}
        initialIndex={initialIndex}
        keyExtractor={({ id }) => id}
        renderItem={(item) => <FullSizePhoto image={item} />}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        onIndexChange={setIndex}
        onVerticalPull={handleVerticalPull}
      />
      <View style={[styles.bar, { paddingTop: insets.top }]}>
        <View style={styles.side}>
          <IconButton icon="close" label="Close" color="onCall" onPress={closeViewer} />
        </View>
        <Text role="heading" variant="headline" color="onCall">
          {images.length > 1 ? `${index + 1} of ${images.length}` : 'Photo'}
        </Text>
        <View style={[styles.side, styles.trailing]}>
          {image && (
            <Button
              variant="onHeroSoft"
              size="small"
              icon="share-outline"
              label="Share"
              isLoading={sharing.isPending}
              onPress={() => sharing.mutate(toSharedMedia(image), { onError: showRequestError })}
              style={styles.share}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.scrim,
  },
  side: { flex: 1, justifyContent: 'center', minHeight: sizes.control },
  trailing: { alignItems: 'flex-end' },
  share: { marginRight: spacing.sm, borderRadius: radii.full, backgroundColor: colors.callFill },
}));
