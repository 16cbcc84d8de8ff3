import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { appendToDraft, measureDraft, useDraft } from '../../messaging/drafts';
import { MAX_BODY_LENGTH } from '../../messaging/models';
import { createThemedStyles, spacing } from '../../theme';
import { formatCounter, IconButton, Text } from '../ui';
import { ComposerField, type ComposerFieldProps } from './ComposerField';
import { DraftImages } from './DraftImages';
import { ImageErrorBanner } from './ImageErrorBanner';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { IMAGE_LIMIT_TEXT, useDraftImages } from './useDraftImages';

const COUNTER_MIN_LENGTH = 1400;

/** It does not read the draft, so a keystroke renders only the children that do. */
export function Composer(props: Omit<ComposerFieldProps, 'isImporting'>) {
  const { draftKey } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { picking, addImages, removeImage } = useDraftImages(draftKey);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);

  return (
    // Growing to the sheet's height keeps the latest texts visible above it.
    <View style={[styles.composer, isSheetVisible && { minHeight: sheetHeight - insets.bottom }]}>
      {picking.error && (
        <ImageErrorBanner error={picking.error} onDismiss={picking.reset} style={styles.notice} />
      )}
      <DraftImages draftKey={draftKey} isImporting={picking.isPending} onRemove={removeImage} />
      <DraftLimits draftKey={draftKey} />
      <View style={styles.controls}>
        <IconButton
          icon="image-outline"
          label="Add a photo"
          color="textSecondary"
          size={44}
          isDisabled={picking.isPending}
          onPress={addImages}
        />
        <IconButton
          icon="chatbox-ellipses-outline"
          label="Saved replies"
          color="textSecondary"
          size={44}
          onPress={() => setIsSheetVisible(true)}
        />
        <ComposerField {...props} isImporting={picking.isPending} />
      </View>
      <SavedRepliesSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onHeightChange={setSheetHeight}
        onSelect={(reply) => appendToDraft(draftKey, { body: reply.body })}
      />
    </View>
  );
}

function DraftLimits({ draftKey }: { draftKey: string }) {
  const styles = useStyles();
  const draft = useDraft(draftKey);
  const { bodyLength, isTooLong, hasTooManyImages } = measureDraft(draft);
  return (
    <>
      {hasTooManyImages && (
        <Text variant="caption" color="danger" style={styles.notice}>
          {IMAGE_LIMIT_TEXT}
        </Text>
      )}
      {bodyLength >= COUNTER_MIN_LENGTH && (
        <Text
          variant="caption"
          color={isTooLong ? 'danger' : 'textMuted'}
          align="right"
          isTabular
          style={styles.notice}
        >
          {isTooLong && 'Too long to send · '}
          {formatCounter(draft.body.trim(), MAX_BODY_LENGTH)}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.border },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
}));
