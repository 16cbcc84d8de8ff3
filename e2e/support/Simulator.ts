import type { APIRequestContext } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import type { Session } from '../../src/services/tokenStorage';

export interface Owner extends Session {
  email: string;
  e164: string;
}

interface AccountChanges {
  subscriptionState?: Schemas['Subscription']['state'];
  registrationStatus?: Schemas['Business']['registrationStatus'];
}

interface Faults {
  transcriptionFails?: boolean;
  carrierUnavailable?: boolean;
  rejectedNumbers?: string[];
  squareFails?: boolean;
}

interface InboundText {
  from: string;
  to: string;
  body: string;
  carrierRef?: string;
  imageCount?: number;
  fileCount?: number;
}

interface InboundCall {
  from: string;
  to: string;
  spamScore?: number;
  /** What the caller says when prompted. */
  transcript?: string;
}

interface SentText {
  carrierRef: string;
  to: string;
  body: string;
  mediaUrls: string[];
  at: string;
}

/** The dev server's `/dev` routes, which play the customer, the carrier and the clock. */
export class Simulator {
  constructor(
    private readonly request: APIRequestContext,
    private readonly serverUrl: string,
  ) {}

  /** Creates an owner with an active number, a trial and an approved registration. */
  createOwner(history: { threadCount?: number; messageCount?: number } = {}) {
    return this.sendRequest<Owner>('POST', '/accounts', history);
  }

  updateOwner({ userId }: Pick<Owner, 'userId'>, changes: AccountChanges) {
    return this.sendRequest('PATCH', `/accounts/${userId}`, changes);
  }

  /** Signs in without a code. An unknown address gets an account that has not started onboarding. */
  createSession(email: string) {
    return this.sendRequest<Session>('POST', '/sessions', { email });
  }

  sendText(text: InboundText) {
    return this.sendRequest('POST', '/messages', text);
  }

  /** Lists the texts that the carrier accepted from the business number `from`. */
  listSentTexts(from: string) {
    return this.listItems<SentText>('/messages', { from });
  }

  sendReceipt(carrierRef: string, status: 'sent' | 'delivered' | 'failed') {
    return this.sendRequest('POST', '/receipts', { carrierRef, status });
  }

  startCall(call: InboundCall) {
    return this.sendRequest<{ id: string }>('POST', '/calls', call);
  }

  endCall(id: string) {
    return this.sendRequest('DELETE', `/calls/${id}`);
  }

  listMail(to: string) {
    return this.listItems<{ subject: string; body: string }>('/mail', { to });
  }

  listPushes(token: string) {
    return this.listItems<Record<string, unknown>>('/pushes', { token });
  }

  /** The server's clock runs on from `now`; null resets it. */
  setClock(now: string | Date | null) {
    return this.sendRequest('PUT', '/clock', { now });
  }

  /** Replaces all faults. */
  setFaults(faults: Faults) {
    return this.sendRequest('PUT', '/faults', faults);
  }

  async resetClockAndFaults() {
    await this.setClock(null);
    await this.setFaults({});
  }

  /** Calls the route `/dev{path}`, and rejects unless the status is 2xx. */
  async sendRequest<Body = void>(method: string, path: string, data?: object): Promise<Body> {
    const url = `${this.serverUrl}/dev${path}`;
    const response = await this.request.fetch(url, { method, data, failOnStatusCode: true });
    return JSON.parse((await response.text()) || 'null');
  }

  private async listItems<Item>(path: string, query: Record<string, string>) {
    const pathWithQuery = `${path}?${new URLSearchParams(query)}`;
    return (await this.sendRequest<{ items: Item[] }>('GET', pathWithQuery)).items;
  }
}
