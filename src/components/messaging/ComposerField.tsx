import { View } from 'react-native';

import { useAccount } from '../../account/useAccount';
import { useOutboundGuard } from '../../account/useOutboundGuard';
import { hasContent, measureDraft, updateDraft, useDraft } from '../../messaging/drafts';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconButton, Input, Text } from '../ui';

export interface ComposerFieldProps {
  draftKey: string;
  /** True while a picked image is being compressed. */
  isImporting: boolean;
  /** Called when the draft is valid and the subscription allows sending. */
  onSend: () => void;
  autoFocus?: boolean;
}

/** The text box and its Send button. */
export function ComposerField({ draftKey, isImporting, onSend, autoFocus }: ComposerFieldProps) {
  const styles = useStyles();
  const { business } = useAccount();
  const guardOutbound = useOutboundGuard();
  const draft = useDraft(draftKey);
  const { isTooLong, hasTooManyImages } = measureDraft(draft);

  return (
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
        isDisabled={!hasContent(draft) || isTooLong || hasTooManyImages || isImporting}
        onPress={() => guardOutbound(onSend)}
        style={styles.send}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
