import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../api/connection';
import { useServerEvent } from '../api/events';
import { useApi } from '../api/useApi';
import { useServices } from '../services/useServices';
import { getIceServersQueryOptions } from './callRequests';
import { openCallConnection, runControllerUntilSignOut } from './runningController';
import { useCallController } from './useCall';
import { CALLS_QUERY_KEY } from './useCallHistory';

/** Connects the CallController to the server, the network and the system call UI. Mount it once. */
export function useCallEvents(): void {
  const controller = useCallController();
  const { transport } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const refetchHistory = () => queryClient.invalidateQueries({ queryKey: CALLS_QUERY_KEY });

  // Loaded in advance, so that answering takes one round trip.
  useQuery(getIceServersQueryOptions(useApi()));

  useEffect(() => {
    runControllerUntilSignOut(controller);
    return () => openCallConnection(controller, transport);
  }, [controller, transport]);

  useServerEvent('ready', () => controller.syncLiveCalls());
  useServerEvent('call_changed', ({ callId }) => {
    controller.syncCall(callId);
    refetchHistory();
  });
  useServerEvent('voicemail_changed', refetchHistory);
  useServerEvent('contacts_changed', refetchHistory);

  useEffect(() => controller.session?.handleNetworkChange(), [controller, isOnline]);
}
