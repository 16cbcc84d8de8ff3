import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStage } from '../account/appStage';
import { useCallController } from '../calling/useCall';
import { confirmLeavingSheets, hideActionSheet, resolveConfirmation } from '../components/ui';
import type { PushData } from '../services/push';
import { useServices } from '../services/useServices';

type RootNavigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** An incoming call has no route: the system call service opens the call overlay. */
function openPushScreen(navigation: RootNavigation, data: PushData) {
  switch (data.type) {
    case 'message':
      return navigation.navigate('Conversation', { remoteNumber: data.remoteNumber });
    case 'missed_call':
      return navigation.navigate('Tabs', { screen: 'Calls' }, { pop: true });
    case 'voicemail':
      return navigation.navigate('VoicemailDetail', { voicemailId: data.voicemailId });
    case 'campaign':
      return navigation.navigate('CampaignDetail', { campaignId: data.campaignId });
    case 'subscription':
      return navigation.navigate('Subscription');
  }
}

/** Opens the screen of each tapped notification. A tap that launched the app waits for the routes. */
export function usePushNavigation(navigation: RootNavigation, isReady: boolean): void {
  const { push } = useServices();
  const callController = useCallController();
  const hasMainRoutes = useAppStage() === 'main' && isReady;

  useEffect(() => {
    if (!hasMainRoutes) {
      return;
    }
    return push.onOpen(async ({ data }) => {
      // A dialog that was left open would seem to be about the new screen.
      hideActionSheet();
      resolveConfirmation(false);
      if (await confirmLeavingSheets()) {
        callController.session?.minimizeCall();
        openPushScreen(navigation, data);
      }
    });
  }, [push, callController, navigation, hasMainRoutes]);
}
