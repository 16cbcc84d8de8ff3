import type { SystemCallListeners } from '../../src/services/systemCalls';

export function buildSystemCallListeners(): SystemCallListeners {
  return {
    onIncoming: jest.fn(),
    onAnswer: jest.fn(),
    onEnd: jest.fn(),
    onRingTimeout: jest.fn(),
    onDigits: jest.fn(),
    onMuteChange: jest.fn(),
    onHoldChange: jest.fn(),
    onAudioRouteChange: jest.fn(),
  };
}
