import { useNavigation } from '@react-navigation/native';

import { TRIAL_DAY_COUNT } from '../../account/subscription';
import { useRefreshAfterConflict } from '../../account/useNumberPicker';
import { useSubscriptionAction } from '../../account/useSubscriptionAction';
import { hasErrorCode } from '../../api/errors';
import { AppConfigGate } from '../../components/account/AppConfigGate';
import { PlanCard } from '../../components/account/PlanCard';
import { PurchaseLinks } from '../../components/account/PurchaseLinks';
import { StepBar } from '../../components/onboarding/StepBar';
import { TrialTimeline } from '../../components/onboarding/TrialTimeline';
import { RequestError } from '../../components/system/RequestError';
import { showRequestError } from '../../components/system/showRequestError';
import { Button, Heading, ScrollScreen, Text } from '../../components/ui';
import { spacing } from '../../theme';

export function StartTrialScreen() {
  const navigation = useNavigation();
  const trialStart = useSubscriptionAction('startTrial');
  const refreshAfterConflict = useRefreshAfterConflict();
  const header = <StepBar step={3} />;

  function handleError(error: Error) {
    if (hasErrorCode(error, 'number_unavailable')) {
      refreshAfterConflict(error);
      showRequestError(error);
      navigation.goBack();
    }
  }

  return (
    <AppConfigGate header={header}>
      {({ price }) => (
        <ScrollScreen
          margin={spacing.xl}
          gap={spacing.xl}
          header={header}
          footer={
            <>
              <RequestError error={trialStart.error} />
              <Text variant="footnote" color="textSecondary" align="center">
                {TRIAL_DAY_COUNT} days free, then{' '}
                <Text weight="semibold" color="text">
                  {price}
                </Text>{' '}
                if you subscribe.
              </Text>
              <Button
                label="Start free trial"
                isLoading={trialStart.isPending}
                onPress={() => trialStart.mutate(undefined, { onError: handleError })}
              />
            </>
          }
          footerLinks={<PurchaseLinks />}
        >
          <Heading
            title={`Try it free for ${TRIAL_DAY_COUNT} days`}
            message="Start the trial to switch on your number."
          />
          <TrialTimeline />
          <PlanCard />
        </ScrollScreen>
      )}
    </AppConfigGate>
  );
}
