import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppStageContext, getAppStage } from '../../account/appStage';
import { ACCOUNT_QUERY_KEY, getAccountQueryOptions } from '../../account/useAccount';
import { getErrorText } from '../../api/errorTexts';
import { useEventConnection, useServerEvent } from '../../api/events';
import { useApi } from '../../api/useApi';
import type { Session } from '../../services/tokenStorage';
import { spacing } from '../../theme';
import { ConnectionBanner } from '../system/ConnectionBanner';
import { ErrorState, LargeTitle, ListSkeleton, Screen } from '../ui';

/** Keeps the account current, and renders `children` once it is known from the cache or the server. */
export function AccountGate({ session, children }: PropsWithChildren<{ session: Session }>) {
  const queryClient = useQueryClient();
  const { data: account, error } = useQuery({
    ...getAccountQueryOptions(useApi()),
    refetchOnMount: 'always',
  });
  const refreshAccount = () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });

  useServerEvent('account_changed', refreshAccount);
  // After a dropped connection, this request reveals a revoked session or an unreachable server.
  useEventConnection(session.token, refreshAccount);

  if (account) {
    return <AppStageContext value={getAppStage(account)}>{children}</AppStageContext>;
  }
  if (error) {
    return (
      <Screen>
        <ErrorState
          title="Couldn’t load your account"
          message={getErrorText(error)}
          onRetry={refreshAccount}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<LargeTitle title="Shopbell" />}>
      <ConnectionBanner
        offlineMessage="Your account will load when you’re back online."
        style={styles.banner}
      />
      <ListSkeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
