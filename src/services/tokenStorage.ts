export interface Session {
  token: string;
  /** Selects the account's cache and outbox before the server has answered. */
  userId: string;
}

export interface TokenStorage {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}
