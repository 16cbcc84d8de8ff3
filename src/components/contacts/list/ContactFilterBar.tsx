import { useNavigation } from '@react-navigation/native';

import type { ContactFilter } from '../../../contacts/useContactList';
import { useLabels } from '../../../contacts/useLabels';
import { Chip, ChipRow } from '../../ui';

export type ContactGroup = Pick<ContactFilter, 'labelId' | 'vip'>;

interface ContactFilterBarProps {
  group: ContactGroup;
  onChange: (group: ContactGroup) => void;
}

export function ContactFilterBar({ group, onChange }: ContactFilterBarProps) {
  const navigation = useNavigation();
  const { data: labels = [] } = useLabels();
  return (
    <ChipRow>
      <Chip
        variant="filter"
        label="All"
        isSelected={!group.vip && !group.labelId}
        onPress={() => onChange({})}
      />
      <Chip
        variant="filter"
        label="VIP"
        icon="star"
        iconColor="vip"
        isSelected={group.vip}
        onPress={() => onChange({ vip: true })}
      />
      {labels.map((label) => (
        <Chip
          key={label.id}
          variant="filter"
          label={label.name}
          dotColor={label.color}
          isSelected={group.labelId === label.id}
          onPress={() => onChange({ labelId: label.id })}
        />
      ))}
      <Chip
        variant="action"
        label="Edit labels"
        icon="pricetags-outline"
        onPress={() => navigation.navigate('Labels')}
      />
    </ChipRow>
  );
}
