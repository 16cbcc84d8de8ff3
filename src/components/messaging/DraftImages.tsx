import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';

import { useDraft } from '../../messaging/drafts';
import type { LocalImage } from '../../messaging/localImages';
import { useServices } from '../../services/useServices';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton, Skeleton, SkeletonBlock } from '../ui';

const THUMBNAIL_SIZE = 72;

interface DraftImagesProps {
  draftKey: string;
  /** Adds a placeholder for an image that is being compressed. */
  isImporting: boolean;
  onRemove: (image: LocalImage) => void;
}

export function DraftImages({ draftKey, isImporting, onRemove }: DraftImagesProps) {
  const styles = useStyles();
  const { files } = useServices();
  const { images } = useDraft(draftKey);
  if (images.length === 0 && !isImporting) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {images.map((image, index) => (
        <View key={image.fileName}>
          <Image
            accessibilityLabel={`Attached photo ${index + 1}`}
            source={files.getFileUri(image.fileName)}
            style={styles.thumbnail}
          />
          <IconButton
            variant="outline"
            icon="close"
            label={`Remove photo ${index + 1}`}
            size={24}
            iconSize={14}
            onPress={() => onRemove(image)}
            style={styles.remove}
          />
        </View>
      ))}
      {isImporting && (
        <Skeleton>
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.control} />
        </Skeleton>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  remove: { position: 'absolute', top: -spacing.tight, right: -spacing.tight },
}));
