import type { Schemas } from '../api/types';

export type Subscription = Schemas['Subscription'];

export interface SubscriptionService {
  /** Starts the account's one free trial, which provisions the reserved number. */
  startTrial(): Promise<Subscription>;
  getState(): Promise<Subscription>;
  /** Picks up a purchase that was made elsewhere. */
  restore(): Promise<Subscription>;
  /** Opens the page on which the owner subscribes, renews or cancels. */
  manage(): Promise<Subscription>;
}
