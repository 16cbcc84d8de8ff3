import { useQueryClient } from '@tanstack/react-query';
import { createContext, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useApi } from '../api/useApi';
import { useRequiredContext } from '../lib/useRequiredContext';
import { useServices } from '../services/useServices';
import { getCallPresentation, type ActiveCall, type CallPresentation } from './activeCall';
import { CallController } from './CallController';
import { createCallRequests } from './callRequests';
import { getRunningController } from './runningController';

const CallContext = createContext<CallController | null>(null);

/** Provides the CallController of the current sign-in session. */
export function CallProvider({ children }: PropsWithChildren) {
  const { callMedia, systemCalls } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const [controller] = useState(
    () =>
      getRunningController() ??
      new CallController({
        callMedia,
        systemCalls,
        requests: createCallRequests(api, queryClient),
      }),
  );
  return <CallContext value={controller}>{children}</CallContext>;
}

export function useCallController(): CallController {
  return useRequiredContext(CallContext, 'CallContext');
}

export function useActiveCall(): ActiveCall | null {
  return useStore(useCallController().store, ({ call }) => call);
}

export function useCallPresentation(): CallPresentation {
  return useStore(useCallController().store, ({ call }) => getCallPresentation(call));
}

/** True from the first ring until the call ends. The call owns the phone's audio meanwhile. */
export function useIsInCall(): boolean {
  return useStore(useCallController().store, ({ call }) => call !== null && !call.end);
}
