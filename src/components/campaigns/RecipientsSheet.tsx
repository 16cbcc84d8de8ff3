import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import type { CampaignPreview } from '../../campaigns/models';
import { getDisplayName } from '../../contacts/displayName';
import { formatPhoneNumber } from '../../lib/phone';
import { spacing } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { TaggedContent } from '../contacts/TaggedContent';
import { BottomSheet, ListRow, SegmentedControl, Tag, Text } from '../ui';

const EXCLUSION_TAGS = {
  opted_out: { label: 'Opted out', tone: 'warning' },
  blocked: { label: 'Blocked', tone: 'danger' },
} as const;

const NOTES = {
  recipients: 'Each gets one text, at their main number.',
  excluded: 'They have your labels, but get no campaigns.',
};

type ListName = keyof typeof NOTES;

interface RecipientsSheetProps {
  preview: CampaignPreview;
  isVisible: boolean;
  onClose: () => void;
}

export function RecipientsSheet({ preview, ...sheetProps }: RecipientsSheetProps) {
  return (
    <BottomSheet {...sheetProps} title="Who gets it" isFullHeight isScrollable={false}>
      <RecipientLists preview={preview} />
    </BottomSheet>
  );
}

function RecipientLists({ preview }: { preview: CampaignPreview }) {
  const { recipientCount, optedOutCount, blockedCount } = preview;
  const [listName, setListName] = useState<ListName>(
    recipientCount > 0 ? 'recipients' : 'excluded',
  );
  const excludedCount = optedOutCount + blockedCount;

  return (
    <>
      <View style={styles.header}>
        <SegmentedControl<ListName>
          label="List"
          options={[
            {
              value: 'recipients',
              label: `Recipients · ${recipientCount.toLocaleString('en-US')}`,
            },
            { value: 'excluded', label: `Skipped · ${excludedCount.toLocaleString('en-US')}` },
          ]}
          value={listName}
          onChange={setListName}
        />
        <Text variant="footnote" color="textMuted">
          {NOTES[listName]}
        </Text>
      </View>
      <FlashList
        key={listName}
        tabIndex={0}
        data={preview[listName]}
        keyExtractor={(member) => member.contactId}
        renderItem={({ item }) => <MemberRow member={item} />}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.empty}>
            Nobody is on this list.
          </Text>
        }
      />
    </>
  );
}

function MemberRow({ member }: { member: Schemas['AudienceMember'] }) {
  const { contactId, name, remoteNumber, labelCount, exclusionReason } = member;
  const duplicateTag = labelCount > 1 && <Tag label={`In ${labelCount} labels`} />;
  return (
    <ListRow accessible leading={<ContactAvatar contact={{ id: contactId, name }} size={40} />}>
      <TaggedContent
        tag={exclusionReason ? <Tag {...EXCLUSION_TAGS[exclusionReason]} /> : duplicateTag}
      >
        <Text weight="medium" numberOfLines={1}>
          {getDisplayName(member, remoteNumber)}
        </Text>
        <Text variant="footnote" color="textMuted">
          {name ? formatPhoneNumber(remoteNumber) : 'No name'}
        </Text>
      </TaggedContent>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  empty: { padding: spacing.xxl },
});
