import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { getMainPhone } from '../../../contacts/displayName';
import type { Contact } from '../../../contacts/types';
import { useCacheContact } from '../../../contacts/useContact';
import { useContactAt, type ContactListView } from '../../../contacts/useContactList';
import type { ContactSelection } from '../../../contacts/useContactSelection';
import { playHaptic } from '../../../lib/haptics';
import { spacing, type TextVariant } from '../../../theme';
import { CheckIndicator, IconTile, ListRow, SkeletonBlock, Tag, Text } from '../../ui';
import { ContactAvatar } from '../ContactAvatar';
import { ContactTitle } from '../ContactTitle';
import { TaggedContent } from '../TaggedContent';
import { ContactSubtitle } from './ContactSubtitle';

interface ContactListItemProps extends Pick<ContactSelection, 'selectedIds' | 'setSelected'> {
  view: ContactListView;
  contactIndex: number;
  hasDivider: boolean;
}

export function ContactListItem({
  view,
  contactIndex,
  hasDivider,
  selectedIds,
  setSelected,
}: ContactListItemProps) {
  const navigation = useNavigation();
  const cacheContact = useCacheContact();
  const { contact, error, refetch } = useContactAt(view, contactIndex);
  if (!contact) {
    return error ? <RetryRow onPress={refetch} /> : <PlaceholderRow />;
  }
  const isSelected = selectedIds?.has(contact.id) ?? false;

  const openContact = () => {
    cacheContact(contact);
    navigation.navigate('ContactSheet', { contactId: contact.id });
  };
  const toggleSelection = () => {
    playHaptic('selection');
    setSelected([contact.id], !isSelected);
  };

  return (
    <ListRow
      role={selectedIds ? 'checkbox' : 'button'}
      aria-checked={selectedIds ? isSelected : undefined}
      onPress={selectedIds ? toggleSelection : openContact}
      onLongPress={toggleSelection}
      hasDivider={hasDivider}
      leading={
        <View style={styles.leading}>
          {selectedIds && <CheckIndicator isChecked={isSelected} />}
          <ContactAvatar contact={contact} size={40} />
        </View>
      }
    >
      <TaggedContent tag={<StatusTag contact={contact} />}>
        <ContactTitle
          contact={contact}
          remoteNumber={getMainPhone(contact)}
          query={view.filter.query}
          hasLabelDots={false}
        />
        <ContactSubtitle contact={contact} query={view.filter.query ?? ''} />
      </TaggedContent>
    </ListRow>
  );
}

function StatusTag({ contact }: { contact: Contact }) {
  if (contact.blocked) {
    return <Tag label="Blocked" tone="danger" icon="ban" />;
  }
  return contact.optedOut && <Tag label="Opted out" tone="warning" />;
}

/** Has no animation, because a jump along the index mounts several screens of these at once. */
const PlaceholderRow = memo(function PlaceholderRow() {
  return (
    <ListRow leading={<SkeletonBlock width={40} height={40} isFaint />}>
      <PlaceholderLine variant="body" width="52%" />
      <PlaceholderLine variant="footnote" width="32%" />
    </ListRow>
  );
});

/** The blank text gives it the height of a loaded line at any text size. */
function PlaceholderLine({ variant, width }: { variant: TextVariant; width: DimensionValue }) {
  return (
    <View aria-hidden style={styles.placeholderLine}>
      <SkeletonBlock width={width} height={10} isFaint />
      <Text variant={variant}>{'\u00a0'}</Text>
    </View>
  );
}

function RetryRow({ onPress }: { onPress: () => void }) {
  return (
    <ListRow
      onPress={onPress}
      leading={<IconTile icon="refresh" tone="neutral" shape="circle" size={40} />}
    >
      <Text variant="subhead" color="textMuted">
        Couldn’t load this contact. Tap to retry.
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  placeholderLine: { flexDirection: 'row', alignItems: 'center' },
});
