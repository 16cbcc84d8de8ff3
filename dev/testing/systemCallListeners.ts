import type { SystemCallListeners } from '../../src/services/systemCalls';

export function buildSystemCallListeners(): SystemCallListeners {
  return {
    onIncoming: jest.fn(),
    onAnswer: jest.fn(),
    onEnd: jest.fn(),
    onMuteChange: jest.fn(),
    onHoldChange: jest.fn(),
    onSpeakerChange: jest.fn(),
  };
}
