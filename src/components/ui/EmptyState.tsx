import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import { Button } from './Button';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconIllustration } from './Illustration';

/** Below this window height, and with large text, the illustration is omitted, so that the actions stay in view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

interface EmptyStateProps {
  title: string;
  message: ReactNode;
  /** Drawn as an IconIllustration unless `illustration` is given. */
  icon?: IconName;
  illustration?: ReactNode;
  /** The next actions: stacked Buttons or a ButtonRow. */
  children?: ReactNode;
}

/** Fills its parent, centers its content and scrolls when the content overflows. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {height >= MIN_ILLUSTRATED_HEIGHT &&
        !isLargeText &&
        (illustration ?? (icon && <IconIllustration icon={icon} />))}
      <Heading variant="title2" align="center" title={title} message={message} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load your calls". */
  title: string;
  message: string;
  icon?: IconName;
  /** Omit it when the screen's footer has the Retry button. */
  onRetry?: () => void;
  isRetrying?: boolean;
  children?: ReactNode;
}

/** A full-screen failure, for when there is no content to show. */
export function ErrorState({
  title,
  message,
  icon = 'cloud-offline',
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps) {
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={<IconIllustration icon={icon} badgeIcon="alert-circle" badgeColor="danger" />}
    >
      {onRetry && <Button label="Retry" icon="refresh" isLoading={isRetrying} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
