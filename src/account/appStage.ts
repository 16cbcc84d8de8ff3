import { createContext, use } from 'react';

import { getBusinessNumber, type Account } from './useAccount';

/** Selects the group of screens that the navigator offers. */
export type AppStage = 'signIn' | 'onboarding' | 'main';

export const AppStageContext = createContext<AppStage>('signIn');

/** An expired account keeps its history readable, even after its number was released. */
export function getAppStage(account: Account): AppStage {
  const isExpired = account.subscription.state === 'expired';
  return getBusinessNumber(account) || isExpired ? 'main' : 'onboarding';
}

export function useAppStage(): AppStage {
  return use(AppStageContext);
}
