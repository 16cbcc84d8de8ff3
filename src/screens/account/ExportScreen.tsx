import { useExportRecords, type ExportKind } from '../../account/useExportRecords';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { showRequestError } from '../../components/system/showRequestError';
import {
  Button,
  NavBar,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
  StatusHeading,
} from '../../components/ui';

const ROWS = {
  contacts: {
    icon: 'people',
    tone: 'primary',
    title: 'Contacts',
    subtitle: 'Numbers, notes and labels',
  },
  messages: {
    icon: 'chatbubble',
    tone: 'accent',
    title: 'Messages',
    subtitle: 'Sent and received texts',
  },
  calls: { icon: 'call', tone: 'success', title: 'Calls', subtitle: 'Your whole call history' },
} as const;

export function ExportScreen() {
  return (
    <ScrollScreen background="grouped" header={<NavBar title="Export data" />}>
      <ConnectionBanner offlineMessage="You can export when you’re back online." />
      <StatusHeading
        icon="download-outline"
        tone="primary"
        title="Your records are yours"
        message="Save a copy at any time, even after your subscription ends."
      />
      <SettingsGroup footer="Each export is a CSV file that opens in any spreadsheet. Pictures and audio aren’t included.">
        <ExportRow kind="contacts" />
        <ExportRow kind="messages" />
        <ExportRow kind="calls" />
      </SettingsGroup>
    </ScrollScreen>
  );
}

function ExportRow({ kind }: { kind: ExportKind }) {
  const { mutateAsync, isPending } = useExportRecords(kind);
  return (
    <SettingsRow
      {...ROWS[kind]}
      trailing={
        <Button
          size="small"
          variant="soft"
          label="Export"
          accessibilityLabel={`Export ${kind}`}
          isLoading={isPending}
          onPress={() => mutateAsync().catch(showRequestError)}
        />
      }
    />
  );
}
