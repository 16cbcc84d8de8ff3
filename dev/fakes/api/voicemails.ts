import type { Schemas } from '../../../src/api/types';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

export function buildVoicemail(overrides?: Partial<Schemas['Voicemail']>): Schemas['Voicemail'] {
  const id = overrides?.id ?? 'voicemail-1';
  return {
    id,
    callId: 'call-1',
    threadId: 'thread-1',
    remoteNumber: '+14155550125',
    contact: null,
    routingReason: 'off_hours',
    audioUrl: `/media/user-1/${id}.wav`,
    durationSec: 42,
    peaks: [10, 80, 40],
    transcript: 'The water heater is knocking.',
    transcriptStatus: 'done',
    read: false,
    at: '2027-03-09T03:40:00Z',
    ...overrides,
  };
}

function buildGreeting(overrides?: Partial<Schemas['Greeting']>): Schemas['Greeting'] {
  return {
    kind: 'default',
    text: null,
    audioUrl: '/greeting/default.wav',
    durationSec: 6,
    updatedAt: null,
    isTextAvailable: true,
    ...overrides,
  };
}

export function installVoicemailRoutes(server: InMemoryServer) {
  const voicemails: Schemas['Voicemail'][] = [];
  const greeting = buildGreeting();

  function updateVoicemail(id: string, changes?: Schemas['VoicemailChanges']) {
    const voicemail = voicemails.find((item) => item.id === id);
    return voicemail ? Object.assign(voicemail, changes) : buildErrorResponse(404, 'not_found');
  }

  function replaceGreeting(overrides?: Partial<Schemas['Greeting']>) {
    return Object.assign(greeting, buildGreeting(overrides));
  }

  server.handle('get', '/voicemails', () => buildPage(voicemails));
  server.handle('get', '/voicemails/{id}', ({ path }) => updateVoicemail(path.id));
  server.handle('patch', '/voicemails/{id}', ({ path, body }) => updateVoicemail(path.id, body));
  server.handle('delete', '/voicemails/{id}', ({ path }) => {
    voicemails.splice(0, Infinity, ...voicemails.filter(({ id }) => id !== path.id));
  });

  server.handle('get', '/greeting', () => greeting);
  server.handle('delete', '/greeting', () => replaceGreeting());
  server.handle('put', '/greeting/recording', () => replaceGreeting({ kind: 'recorded' }));
  server.handle('put', '/greeting/text', ({ body }) => replaceGreeting({ kind: 'typed', ...body }));
  server.handle('post', '/greeting/preview', () => ({
    audioUrl: '/media/user-1/preview.wav',
    durationSec: 8,
  }));

  return { voicemails, greeting };
}
