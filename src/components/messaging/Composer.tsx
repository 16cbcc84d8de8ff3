import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '../../account/useAccount';
import { useOutboundGuard } from '../../account/useOutboundGuard';
import { countCodePoints } from '../../lib/textLength';
import { appendToDraft, hasContent, updateDraft, useDraft } from '../../messaging/drafts';
import { MAX_BODY_LENGTH, MAX_IMAGE_COUNT } from '../../messaging/models';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatCounter, IconButton, Input, Text } from '../ui';
import { DraftImages } from './DraftImages';
import { ImageErrorBanner } from './ImageErrorBanner';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { IMAGE_LIMIT_TEXT, useDraftImages } from './useDraftImages';

const COUNTER_MIN_LENGTH = 1400;

interface ComposerProps {
  draftKey: string;
  /** Called when the draft is valid and the subscription allows sending. */
  onSend: () => void;
  autoFocus?: boolean;
}

export function Composer({ draftKey, onSend, autoFocus }: ComposerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { business } = useAccount();
  const guardOutbound = useOutboundGuard();
  const draft = useDraft(draftKey);
  const { picking, addImages, removeImage } = useDraftImages(draftKey);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);

  const body = draft.body.trim();
  const bodyLength = countCodePoints(body);
  const isTooLong = bodyLength > MAX_BODY_LENGTH;
  // New text adds its photos to the recipient's earlier draft.
  const hasTooManyImages = draft.images.length > MAX_IMAGE_COUNT;

  return (
    // Growing to the sheet's height keeps the latest texts visible above it.
    <View style={[styles.composer, isSheetVisible && { minHeight: sheetHeight - insets.bottom }]}>
      {picking.error && (
        <ImageErrorBanner error={picking.error} onDismiss={picking.reset} style={styles.notice} />
      )}
      <DraftImages images={draft.images} isImporting={picking.isPending} onRemove={removeImage} />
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
          {formatCounter(body, MAX_BODY_LENGTH)}
        </Text>
      )}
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
        <View style={styles.field}>
          <View style={styles.inputBox}>
            {draft.body === '' && (
              // A multiline input would wrap a long placeholder instead of truncating it.
              <Text aria-hidden color="textMuted" numberOfLines={1} style={styles.placeholder}>
                Text as {business?.displayName}
              </Text>
            )}
            <Input
              aria-label="Message"
              multiline
              hitSlop={spacing.sm}
              autoFocus={autoFocus}
              value={draft.body}
              onChangeText={(text) => updateDraft(draftKey, { body: text })}
              style={styles.input}
            />
          </View>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            haptic="light"
            isDisabled={!hasContent(draft) || isTooLong || hasTooManyImages || picking.isPending}
            onPress={() => guardOutbound(onSend)}
            style={styles.send}
          />
        </View>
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

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { borderTopWidth: 1, borderTopColor: colors.border },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginLeft: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.fill,
  },
  inputBox: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  placeholder: { position: 'absolute', left: spacing.lg, right: 0, pointerEvents: 'none' },
  input: { maxHeight: 116, paddingLeft: spacing.lg, paddingTop: 3, paddingBottom: 3 },
  send: { margin: spacing.xs },
}));
