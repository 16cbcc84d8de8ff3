import { createApiClient } from '../../src/api/client';
import { createQueryClient } from '../../src/api/queryClient';
import type { Call } from '../../src/calling/activeCall';
import { CallController } from '../../src/calling/CallController';
import { createCallRequests } from '../../src/calling/callRequests';
import { buildRingingCall, installCallRoutes } from '../fakes/api/calls';
import { InMemoryServer } from '../fakes/api/InMemoryServer';
import { FakeCallMedia } from '../fakes/FakeCallMedia';
import { FakeSystemCalls } from '../fakes/FakeSystemCalls';

/** Runs pending requests, and the timers that are due within `durationMs`. Needs fake timers. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A started CallController with its fakes. */
export class CallControllerFixture {
  readonly server = new InMemoryServer();
  readonly records = installCallRoutes(this.server).calls;
  readonly callMedia = new FakeCallMedia();
  readonly systemCalls = new FakeSystemCalls();
  readonly controller = new CallController({
    callMedia: this.callMedia,
    systemCalls: this.systemCalls,
    requests: createCallRequests(createApiClient(this.server), createQueryClient()),
  });
  readonly stopController = this.controller.start();

  get call() {
    return this.controller.store.getState().call;
  }

  async receiveCall(overrides?: Partial<Call>) {
    const record = buildRingingCall(overrides);
    this.records.push(record);
    this.controller.syncCall(record.id);
    await advanceTime();
  }

  async answerCall() {
    this.controller.session?.answerCall();
    await advanceTime();
  }

  async connectInboundCall() {
    await this.receiveCall();
    await this.answerCall();
  }

  async placeCall() {
    this.controller.placeCall('+14155550118', null);
    await advanceTime();
  }

  /** Changes the server's record of the call at `index` and delivers its event. */
  async updateRecord(changes: Partial<Call>, index = 0) {
    const record = buildRingingCall({ ...this.records[index], ...changes });
    this.records[index] = record;
    this.controller.syncCall(record.id);
    await advanceTime();
  }
}
