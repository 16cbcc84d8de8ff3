import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import { useCallHistory, type CallHistoryItem } from '../../calling/useCallHistory';
import { useMarkCallsReadOnBlur } from '../../calling/useMarkCallsReadOnBlur';
import { CallRow } from '../../components/calling/CallRow';
import { InboxList } from '../../components/inbox/InboxList';
import { Button, EmptyState, Fab, SectionHeader } from '../../components/ui';
import { useInboxFilter } from '../../messaging/inboxFilter';
import { spacing } from '../../theme';

export function CallsScreen() {
  const navigation = useNavigation();
  const guardOutbound = useOutboundGuard();
  const inboxFilter = useInboxFilter();
  const history = useCallHistory(inboxFilter);
  useMarkCallsReadOnBlur();

  const openDialer = () => guardOutbound(() => navigation.navigate('Dialer'));

  function renderItem({ item, index }: { item: CallHistoryItem; index: number }) {
    return (
      <>
        {item.dayTitle ? (
          <SectionHeader
            title={item.dayTitle}
            style={index === 0 ? styles.firstDay : styles.laterDay}
          />
        ) : null}
        <CallRow
          call={item.call}
          hasDivider={!item.isLastOfDay}
          needsReply={inboxFilter.filter === 'needs_reply'}
        />
      </>
    );
  }

  return (
    <InboxList
      title="Calls"
      offlineMessage="Callers reach voicemail until you’re back online."
      query={history}
      keyExtractor={({ call }) => call.id}
      getItemType={({ dayTitle }) => (dayTitle ? 'firstOfDay' : 'call')}
      renderItem={renderItem}
      fab={<Fab icon="keypad" label="Dial" onPress={openDialer} />}
      emptyState={
        <EmptyState
          icon="call"
          title="No calls yet"
          message="Every call to your business line shows up here, with what happened and why."
        >
          <Button label="Dial" icon="keypad" onPress={openDialer} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  firstDay: { paddingTop: spacing.sm },
  laterDay: { paddingTop: spacing.lg },
});
