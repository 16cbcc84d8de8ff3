import { hasErrorCode, NetworkError } from '../../../api/errors';
import { getErrorText } from '../../../api/errorTexts';
import {
  useConnectSquare,
  useDisconnectSquare,
  useSquareCustomers,
} from '../../../contacts/import/useImportSource';
import { formatCount } from '../../../lib/formatCount';
import {
  confirmAction,
  EmptyState,
  ErrorState,
  NavBar,
  NavBarAction,
  Screen,
  showErrorToast,
  showToast,
} from '../../ui';
import { ContactListSkeleton } from '../ContactListSkeleton';
import { ImportChecklist, type ImportFlowProps } from './ImportChecklist';
import { ImportStatus } from './ImportStatus';
import { SourceNotice } from './SourceNotice';

const HEADER = <NavBar leading="cancel" title="Import from Square" />;

export function SquareImport({ onImported, otherSourceAction }: ImportFlowProps) {
  const { entries, loadedCount, error, refetch } = useSquareCustomers();
  const disconnectAction = useDisconnectAction();
  const connectedHeader = (
    <NavBar leading="cancel" title="Square" trailing={<NavBarAction {...disconnectAction} />} />
  );

  if (hasErrorCode(error, 'square_not_connected')) {
    return <SquareConnection otherSourceAction={otherSourceAction} />;
  }
  if (error || entries?.length === 0) {
    return (
      <SourceNotice
        header={error ? HEADER : connectedHeader}
        primaryAction={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
        otherSourceAction={otherSourceAction}
      >
        {error ? (
          <SquareFailure error={error} />
        ) : (
          <EmptyState
            icon="card"
            title="No customers in Square"
            message="People in your Square customer directory show up here."
          />
        )}
      </SourceNotice>
    );
  }
  if (!entries) {
    return (
      <Screen header={HEADER}>
        <ImportStatus
          text={loadedCount ? `Found ${formatCount(loadedCount, 'customer')}…` : 'Asking Square…'}
        />
        <ContactListSkeleton />
      </Screen>
    );
  }
  return (
    <ImportChecklist
      source="square"
      entries={entries}
      header={connectedHeader}
      onImported={onImported}
    />
  );
}

function SquareConnection({ otherSourceAction }: Pick<ImportFlowProps, 'otherSourceAction'>) {
  const { mutate: connectSquare, data: outcome, error, isPending } = useConnectSquare();
  const isDenied = outcome === 'denied';

  function renderContent() {
    if (error) {
      return <SquareFailure error={error} />;
    }
    return isDenied ? (
      <ErrorState
        icon="card"
        title="Square isn’t connected"
        message="Access wasn’t allowed. Nothing was added to your contacts."
      />
    ) : (
      <EmptyState
        icon="card"
        title="Connect your Square account"
        message="Shopbell only reads your customer directory, and you choose who is imported."
      />
    );
  }

  return (
    <SourceNotice
      header={HEADER}
      primaryAction={{
        ...(error || isDenied
          ? { label: 'Retry', icon: 'refresh' }
          : { label: 'Connect Square', icon: 'link' }),
        isLoading: isPending,
        onPress: connectSquare,
      }}
      otherSourceAction={otherSourceAction}
    >
      {renderContent()}
    </SourceNotice>
  );
}

function SquareFailure({ error }: { error: Error }) {
  const hasOwnText = error instanceof NetworkError || hasErrorCode(error, 'invalid_square_grant');
  const cause = hasOwnText ? getErrorText(error) : 'Square didn’t answer.';
  return (
    <ErrorState
      title="Couldn’t reach Square"
      message={`${cause} Nothing was added to your contacts.`}
    />
  );
}

function useDisconnectAction() {
  const disconnection = useDisconnectSquare();

  async function confirmDisconnection() {
    const isConfirmed = await confirmAction({
      title: 'Disconnect Square?',
      message: 'Shopbell loses access to your Square account. Contacts you imported stay.',
      icon: 'unlink',
      confirmLabel: 'Disconnect Square',
      isDestructive: true,
    });
    if (isConfirmed) {
      // The callbacks of `mutate` would be dropped if the owner left the screen first.
      disconnection.mutateAsync().then(
        () => showToast('Square disconnected'),
        () => showErrorToast('Couldn’t reach Square, so it’s still connected.'),
      );
    }
  }

  return {
    label: 'Disconnect',
    isDisabled: disconnection.isPending,
    onPress: confirmDisconnection,
  };
}
