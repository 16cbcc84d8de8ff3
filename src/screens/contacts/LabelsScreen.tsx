import { LabelEditorSheet } from '../../components/contacts/labels/LabelEditorSheet';
import { useLabelEditor } from '../../components/contacts/labels/useLabelEditor';
import { ConnectionBanner } from '../../components/system/ConnectionBanner';
import { PendingScreen } from '../../components/system/PendingScreen';
import {
  Button,
  EmptyState,
  IconButton,
  LabelDot,
  NavBar,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
} from '../../components/ui';
import { MAX_LABEL_COUNT } from '../../contacts/labelForm';
import { useLabels } from '../../contacts/useLabels';
import { formatCount } from '../../lib/formatCount';

const DIVIDER_INSET = 42;

export function LabelsScreen() {
  const { data: labels, error, refetch } = useLabels();
  const { createLabel, editLabel, sheetProps } = useLabelEditor();

  if (!labels) {
    return (
      <PendingScreen
        title="Labels"
        errorTitle="Couldn’t load your labels"
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <ScrollScreen
      background="grouped"
      header={
        <NavBar
          title="Labels"
          trailing={<IconButton icon="add" iconSize={28} label="New label" onPress={createLabel} />}
        />
      }
    >
      <ConnectionBanner />
      {labels.length === 0 ? (
        <EmptyState
          icon="pricetags"
          title="No labels yet"
          message="Labels such as Clients or Leads filter your inbox and choose who gets a campaign."
        >
          <Button icon="add" label="Create a label" onPress={createLabel} />
        </EmptyState>
      ) : (
        <SettingsGroup
          title="Your labels"
          detail={`${labels.length} of ${MAX_LABEL_COUNT}`}
          dividerInset={DIVIDER_INSET}
        >
          {labels.map((label) => (
            <SettingsRow
              key={label.id}
              leading={<LabelDot color={label.color} size={14} />}
              title={label.name}
              detail={formatCount(label.contactCount, 'contact')}
              onPress={() => editLabel(label)}
            />
          ))}
        </SettingsGroup>
      )}
      <LabelEditorSheet {...sheetProps} />
    </ScrollScreen>
  );
}
