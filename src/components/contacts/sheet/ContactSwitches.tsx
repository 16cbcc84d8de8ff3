import { View } from 'react-native';

import type { Contact } from '../../../contacts/types';
import type { ContactToggles } from '../../../contacts/useUpdateContact';
import { createThemedStyles, spacing } from '../../../theme';
import { Card, Icon, PressableScale, SwitchIndicator, Text } from '../../ui';

const SWITCHES = [
  { field: 'vip', label: 'VIP', icon: 'star', color: 'vip', hint: 'Rings outside office hours' },
  {
    field: 'muted',
    label: 'Mute',
    icon: 'notifications-off',
    color: 'textMuted',
    hint: 'Calls and texts arrive silently',
  },
  {
    field: 'blocked',
    label: 'Block',
    icon: 'ban',
    color: 'danger',
    hint: 'Rejects calls and hides texts',
  },
] as const;

interface ContactSwitchesProps {
  contact: Contact;
  onChange: (changes: ContactToggles) => void;
}

export function ContactSwitches({ contact, onChange }: ContactSwitchesProps) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={styles.card}>
      {SWITCHES.map(({ field, label, icon, color, hint }, index) => (
        <View key={field} style={[styles.column, index > 0 && styles.dividedColumn]}>
          <PressableScale
            role="switch"
            aria-label={label}
            aria-checked={contact[field]}
            accessibilityHint={hint}
            haptic="selection"
            onPress={() => onChange({ [field]: !contact[field] })}
            style={styles.control}
          >
            <View style={styles.label}>
              <Icon isInline name={icon} size={15} color={color} />
              <Text variant="subhead" weight="medium">
                {label}
              </Text>
            </View>
            <SwitchIndicator value={contact[field]} />
          </PressableScale>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  column: { flex: 1 },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  control: { alignItems: 'center', gap: spacing.tight },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
