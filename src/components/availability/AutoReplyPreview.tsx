import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Text, TextLink } from '../ui';

interface AutoReplyPreviewProps {
  title: string;
  text: string;
  onEdit?: () => void;
}

export function AutoReplyPreview({ title, text, onEdit }: AutoReplyPreviewProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon isInline name="flash" size={13} color="accent" />
        <Text variant="footnote" weight="semibold" color="accent" style={styles.title}>
          {title}
        </Text>
        {onEdit && (
          <TextLink
            label="Edit"
            accessibilityLabel="Edit the auto-reply"
            variant="footnote"
            color="accent"
            onPress={onEdit}
          />
        )}
      </View>
      <Text variant="subhead" numberOfLines={4}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
}));
