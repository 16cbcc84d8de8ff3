import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMainPhone } from '../../../contacts/displayName';
import type { Contact } from '../../../contacts/types';
import { useLabelsById } from '../../../contacts/useLabels';
import { spacing, useIsLargeText } from '../../../theme';
import { Chip, ChipGroup } from '../../ui';
import { ContactAvatar } from '../ContactAvatar';
import { ContactTitle } from '../ContactTitle';
import { AddLabelButton } from '../labels/AddLabelButton';
import { LabelPickerSheet } from '../labels/LabelPickerSheet';

const MAX_CHIP_COUNT = 3;
const MAX_LARGE_NAME_LENGTH = 24;

interface ContactHeaderProps {
  contact: Contact;
  onLabelsChange: (labelIds: string[]) => void;
}

export function ContactHeader({ contact, onLabelsChange }: ContactHeaderProps) {
  const labels = useLabelsById(contact.labelIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.header, !isLargeText && styles.row]}>
      <ContactAvatar contact={contact} size={68} />
      <View style={[styles.identity, !isLargeText && styles.fill]}>
        <ContactTitle
          role="heading"
          variant={isLargeText || contact.name.length > MAX_LARGE_NAME_LENGTH ? 'title2' : 'title1'}
          numberOfLines={4}
          iconSize={20}
          contact={contact}
          remoteNumber={getMainPhone(contact)}
          hasLabelDots={false}
        />
        <ChipGroup>
          {labels.slice(0, MAX_CHIP_COUNT).map((label) => (
            <View key={label.id} style={styles.chip}>
              <Chip label={label.name} dotColor={label.color} />
            </View>
          ))}
          {labels.length > MAX_CHIP_COUNT && (
            <Chip label={`${labels.length - MAX_CHIP_COUNT} more`} onPress={openPicker} />
          )}
          <AddLabelButton label="Add label" isCompact={labels.length > 0} onPress={openPicker} />
        </ChipGroup>
      </View>
      <LabelPickerSheet
        isVisible={isPickerOpen}
        labelIds={contact.labelIds}
        onChange={onLabelsChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  header: { gap: spacing.lg, marginBottom: spacing.xs },
  chip: { maxWidth: '100%' },
  identity: { gap: spacing.xs },
});
