import { getErrorText } from '../../api/errorTexts';
import { CardSkeleton, ErrorState, NavBar, Screen, ScrollScreen } from '../ui';
import { ConnectionBanner } from './ConnectionBanner';

interface PendingScreenProps {
  title: string;
  errorTitle: string;
  error: Error | null;
  onRetry: () => void;
}

/** The loading, offline or error state of a screen of cards whose data is not cached. */
export function PendingScreen({ title, errorTitle, error, onRetry }: PendingScreenProps) {
  const header = <NavBar title={title} />;
  return error ? (
    <Screen background="grouped" header={header}>
      <ErrorState title={errorTitle} message={getErrorText(error)} onRetry={onRetry} />
    </Screen>
  ) : (
    <ScrollScreen background="grouped" header={header}>
      <ConnectionBanner offlineMessage="This loads when you’re back online." />
      <CardSkeleton />
    </ScrollScreen>
  );
}
