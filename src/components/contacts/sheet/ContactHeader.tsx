import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMainPhone } from '../../../contacts/displayName';
import type { Contact } from '../../../contacts/types';
import { useLabelsById } from '../../../contacts/useLabels';
import { spacing } from '../../../theme';
import { Chip, ChipGroup, IconButton } from '../../ui';
import { ContactAvatar } from '../ContactAvatar';
import { ContactTitle } from '../ContactTitle';
import { LabelPickerSheet } from '../labels/LabelPickerSheet';

const MAX_CHIP_COUNT = 5;

interface ContactHeaderProps {
  contact: Contact;
  onLabelsChange: (labelIds: string[]) => void;
}

export function ContactHeader({ contact, onLabelsChange }: ContactHeaderProps) {
  const labels = useLabelsById(contact.labelIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <View style={styles.header}>
      <ContactAvatar contact={contact} size={68} />
      <View style={styles.identity}>
        <ContactTitle
          role="heading"
          variant="title1"
          numberOfLines={3}
          iconSize={20}
          contact={contact}
          remoteNumber={getMainPhone(contact)}
          hasLabelDots={false}
        />
        <ChipGroup>
          {labels.slice(0, MAX_CHIP_COUNT).map((label) => (
            <Chip key={label.id} label={label.name} dotColor={label.color} />
          ))}
          {labels.length > MAX_CHIP_COUNT && (
            <Chip label={`${labels.length - MAX_CHIP_COUNT} more`} onPress={openPicker} />
          )}
          {labels.length > 0 ? (
            <IconButton variant="outline" icon="add" label="Add label" onPress={openPicker} />
          ) : (
            <Chip icon="add" label="Add label" onPress={openPicker} />
          )}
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
  header: { flexDirection: 'row', gap: spacing.lg },
  identity: { flex: 1, gap: spacing.xs },
});
