import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMediaSource } from '../../auth/useMediaSource';
import {
  formatByteSize,
  getAspectRatio,
  getFileName,
  isImage,
  toSharedMedia,
} from '../../messaging/attachments';
import type { DisplayedMessage } from '../../messaging/conversationRows';
import type { LocalImage } from '../../messaging/localImages';
import type { Attachment } from '../../messaging/models';
import { useUploadProgress } from '../../messaging/outbox/useOutboxSender';
import { useShareMedia } from '../../messaging/useShareMedia';
import type { ImageSize } from '../../services/images';
import { useServices } from '../../services/useServices';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { showRequestError } from '../system/showRequestError';
import { Icon, IconTile, PressableScale, ProgressBar, Text } from '../ui';

const MAX_PHOTO_EDGE = 200;
const MIN_PHOTO_EDGE = 88;
const TILE_GAP = 2;
const TILE_EDGE = (MAX_PHOTO_EDGE - TILE_GAP) / 2;

type Photo = Attachment | LocalImage;

interface MessageAttachmentsProps {
  message: DisplayedMessage;
  onLongPress: () => void;
}

/** One photo keeps its proportions. Several form two columns, and an odd first one spans both. */
function getPhotoSize(photo: Photo, index: number, photoCount: number): ImageSize {
  if (photoCount > 1) {
    const isWide = index === 0 && photoCount % 2 === 1;
    return { width: isWide ? MAX_PHOTO_EDGE : TILE_EDGE, height: TILE_EDGE };
  }
  const scaleEdge = (factor: number) =>
    Math.max(MIN_PHOTO_EDGE, Math.round(MAX_PHOTO_EDGE * Math.min(1, factor)));
  const aspectRatio = getAspectRatio(photo);
  return { width: scaleEdge(aspectRatio), height: scaleEdge(1 / aspectRatio) };
}

export function MessageAttachments({ message, onLongPress }: MessageAttachmentsProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { attachments, outboxText } = message;
  const images = attachments.filter(isImage);
  const files = attachments.filter((attachment) => !isImage(attachment));
  const photos: Photo[] = outboxText?.images ?? images;

  return (
    <>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <PressableScale
              // The key stays the same when the uploaded photo replaces the local one.
              key={index}
              aria-label={photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
              onPress={() =>
                outboxText ? onLongPress() : navigation.navigate('PhotoViewer', { images, index })
              }
              onLongPress={onLongPress}
              style={[styles.photo, getPhotoSize(photo, index, photos.length)]}
            >
              <PhotoContent photo={photo} />
            </PressableScale>
          ))}
        </View>
      )}
      {files.map((file) => (
        <FileCard key={file.id} file={file} onLongPress={onLongPress} />
      ))}
    </>
  );
}

function PhotoContent({ photo }: { photo: Photo }) {
  const styles = useStyles();
  const { files } = useServices();
  const getMediaSource = useMediaSource();
  const progress = useUploadProgress('url' in photo ? undefined : photo);
  const source = useMemo(
    () =>
      'url' in photo
        ? getMediaSource(photo.thumbnailUrl ?? photo.url)
        : { uri: files.getFileUri(photo.fileName) },
    [photo, getMediaSource, files],
  );

  return (
    <>
      <Icon name="image-outline" size={28} color="outline" />
      <Image accessibilityLabel="" source={source} style={StyleSheet.absoluteFill} />
      {progress !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.uploadOverlay]}>
          <Text variant="caption" weight="semibold" color="onHero" isTabular>
            {Math.round(progress * 100)}%
          </Text>
          <ProgressBar
            label="Uploading photo"
            value={Math.round(progress * 100)}
            max={100}
            height={4}
          />
        </View>
      )}
    </>
  );
}

function FileCard({ file, onLongPress }: { file: Attachment; onLongPress: () => void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const sharing = useShareMedia();

  return (
    <PressableScale
      accessibilityHint="Opens or saves the file"
      aria-busy={sharing.isPending}
      disabled={sharing.isPending}
      onPress={() => sharing.mutate(toSharedMedia(file), { onError: showRequestError })}
      onLongPress={onLongPress}
      style={styles.file}
    >
      <IconTile icon="document" size={40} />
      <View style={styles.fileText}>
        <Text variant="subhead" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
          {getFileName(file)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {formatByteSize(file.byteSize)}
        </Text>
      </View>
      {sharing.isPending ? (
        <ActivityIndicator aria-hidden color={colors.primaryText} />
      ) : (
        <Icon name="download-outline" color="primaryText" />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TILE_GAP,
    maxWidth: MAX_PHOTO_EDGE,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  photo: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
  uploadOverlay: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fileText: { flexShrink: 1 },
}));
