import { useRef } from 'react';
import { View, type TextInput } from 'react-native';

import {
  findUnknownPlaceholder,
  insertPlaceholder,
  type TextSelection,
} from '../../../campaigns/placeholder';
import type { ImageUpload } from '../../../campaigns/useCampaignImage';
import { MAX_BODY_LENGTH, type Attachment } from '../../../messaging/models';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { ImageErrorBanner } from '../../messaging/ImageErrorBanner';
import { showImageSourceSheet } from '../../messaging/showImageSourceSheet';
import {
  Card,
  Chip,
  FieldError,
  formatLengthCounter,
  IconButton,
  ProgressBar,
  Text,
} from '../../ui';
import { CampaignImage } from '../CampaignImage';
import { TemplateInput } from './TemplateInput';

const THUMBNAIL_SIZE = 56;

interface MessageEditorProps {
  body: string;
  /** The result of `measureBodyLength`. */
  bodyLength: number;
  onChangeBody: (body: string) => void;
  error?: string;
  attachment: Attachment | null;
  imageUpload: ImageUpload;
  onRemoveImage: () => void;
}

export function MessageEditor({
  body,
  bodyLength,
  onChangeBody,
  error,
  ...imageProps
}: MessageEditorProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const selection = useRef<TextSelection>(null);
  const unknownPlaceholder = findUnknownPlaceholder(body);
  const { imageUpload } = imageProps;

  function insertFirstName() {
    const end = { start: body.length, end: body.length };
    onChangeBody(insertPlaceholder(body, selection.current ?? end));
    selection.current = null;
    inputRef.current?.focus();
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.content}>
          <TemplateInput
            ref={inputRef}
            aria-label="Campaign message"
            placeholder="Say who you are and what you’re offering"
            value={body}
            onChangeText={onChangeBody}
            onSelectionChange={({ nativeEvent }) => {
              selection.current = nativeEvent.selection;
            }}
          />
          <Thumbnail {...imageProps} />
        </View>
        {error && <FieldError message={error} />}
        {unknownPlaceholder && (
          <Text variant="footnote" weight="medium" color="warning">
            Customers will see “{unknownPlaceholder}” as it is. Tap First name to add their name.
          </Text>
        )}
        <View style={styles.toolbar}>
          <Chip
            variant="action"
            icon="person-outline"
            label="First name"
            onPress={insertFirstName}
          />
          {!imageUpload.isPending && (
            <Chip
              variant="action"
              icon="image-outline"
              label="Image"
              onPress={() => showImageSourceSheet(imageUpload.pickImage)}
            />
          )}
          <Text variant="footnote" color={error ? 'danger' : 'textMuted'} style={styles.counter}>
            {formatLengthCounter(bodyLength, MAX_BODY_LENGTH)}
          </Text>
        </View>
      </Card>
      {imageUpload.error && (
        <ImageErrorBanner error={imageUpload.error} onDismiss={imageUpload.clearError} />
      )}
    </>
  );
}

function Thumbnail({
  attachment,
  imageUpload,
  onRemoveImage,
}: Pick<MessageEditorProps, 'attachment' | 'imageUpload' | 'onRemoveImage'>) {
  const styles = useStyles();
  if (imageUpload.isPending) {
    return (
      <View style={[styles.thumbnail, styles.upload]}>
        <ProgressBar
          label="Uploading image"
          value={Math.round(imageUpload.progress * 100)}
          max={100}
        />
      </View>
    );
  }
  return (
    attachment && (
      <View>
        <CampaignImage attachment={attachment} style={styles.thumbnail} />
        <IconButton
          icon="close"
          label="Remove image"
          size={22}
          iconSize={13}
          color="background"
          onPress={onRemoveImage}
          style={styles.remove}
        />
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  content: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  upload: {
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  counter: { marginLeft: 'auto' },
}));
