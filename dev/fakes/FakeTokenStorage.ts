import type { Session, TokenStorage } from '../../src/services/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  constructor(public session: Session | null = null) {}

  async readSession() {
    return this.session;
  }

  async writeSession(session: Session) {
    this.session = session;
  }

  async deleteSession() {
    this.session = null;
  }
}
