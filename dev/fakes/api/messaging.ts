import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../../src/api/types';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

export const CUSTOMER_NUMBER = '+14155550177';

function getThreadId(remoteNumber: string): string {
  return `thread${remoteNumber}`;
}

export function buildAttachment(overrides?: Partial<Schemas['Attachment']>): Schemas['Attachment'] {
  return {
    id: randomUUID(),
    kind: 'image',
    url: '/media/user-1/photo.jpg',
    thumbnailUrl: '/media/user-1/thumbnail.jpg',
    width: 1600,
    height: 1200,
    contentType: 'image/jpeg',
    fileName: null,
    byteSize: 48_000,
    ...overrides,
  };
}

/** A received text. Any other `status` makes it an outbound one. */
export function buildMessage(overrides: Partial<Schemas['Message']> = {}): Schemas['Message'] {
  const { remoteNumber = CUSTOMER_NUMBER, status = 'received' } = overrides;
  return {
    id: randomUUID(),
    threadId: getThreadId(remoteNumber),
    remoteNumber,
    direction: status === 'received' ? 'in' : 'out',
    body: 'Could I get a quote?',
    attachments: [],
    mediaUrls: [],
    status,
    attempt: 1,
    autoReply: Boolean(overrides.autoReplyKind),
    read: true,
    at: '2026-03-09T17:00:00Z',
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Schemas['Thread']> = {}): Schemas['Thread'] {
  const { remoteNumber = CUSTOMER_NUMBER } = overrides;
  return {
    id: getThreadId(remoteNumber),
    remoteNumber,
    contact: null,
    unreadCount: 0,
    needsReply: false,
    blocked: false,
    optedOut: false,
    canText: true,
    lastMessage: null,
    ...overrides,
  };
}

function installSavedReplyRoutes(server: InMemoryServer) {
  const savedReplies: Schemas['SavedReply'][] = [];
  const findIndex = (id: string) => savedReplies.findIndex((reply) => reply.id === id);

  server.handle('get', '/saved-replies', () => buildPage(savedReplies));
  server.handle('post', '/saved-replies', ({ body }) => {
    const reply = { id: randomUUID(), ...body };
    savedReplies.push(reply);
    return reply;
  });
  server.handle('put', '/saved-replies/{id}', ({ path: { id }, body }) => {
    savedReplies[findIndex(id)] = { id, ...body };
    return { id, ...body };
  });
  server.handle('delete', '/saved-replies/{id}', ({ path }) => {
    savedReplies.splice(findIndex(path.id), 1);
  });
  return savedReplies;
}

export function installMessagingRoutes(server: InMemoryServer) {
  const threads: Schemas['Thread'][] = [];
  /** Newest first. */
  const messages: Schemas['Message'][] = [];
  const unreadCounts: Schemas['UnreadCounts'] = { messages: 0, calls: 0, voicemails: 0 };
  const buildNotFoundResponse = () => buildErrorResponse(404, 'not_found');
  const findThread = (id: string) => threads.find((thread) => thread.id === id);
  const findMessage = (id: string) => messages.find((message) => message.id === id);

  function getOrCreateThread(remoteNumber: string): Schemas['Thread'] {
    const existingThread = findThread(getThreadId(remoteNumber));
    const thread = existingThread ?? buildThread({ remoteNumber });
    if (!existingThread) {
      threads.unshift(thread);
    }
    return thread;
  }

  /** Stores a text as the latest of its thread, and emits its event. */
  function addMessage(
    overrides?: Partial<Schemas['Message']>,
    threadChanges?: Partial<Schemas['Thread']>,
  ): Schemas['Message'] {
    const message = buildMessage(overrides);
    messages.unshift(message);
    Object.assign(getOrCreateThread(message.remoteNumber), threadChanges, { lastMessage: message });
    server.emitEvent({
      type: 'message_changed',
      messageId: message.id,
      threadId: message.threadId,
    });
    return message;
  }

  server.handle('get', '/unread-counts', () => unreadCounts);
  server.handle('get', '/threads', () => buildPage(threads.filter((thread) => thread.lastMessage)));
  server.handle('post', '/threads', ({ body }) => getOrCreateThread(body.remoteNumber));
  server.handle(
    'get',
    '/threads/{id}',
    ({ path }) => findThread(path.id) ?? buildNotFoundResponse(),
  );
  server.handle('patch', '/threads/{id}', ({ path, body: { read, needsReply } }) => {
    const thread = findThread(path.id);
    if (!thread) {
      return buildNotFoundResponse();
    }
    if (typeof read === 'boolean') {
      thread.unreadCount = read ? 0 : 1;
    }
    thread.needsReply = needsReply ?? thread.needsReply;
    return thread;
  });
  server.handle('get', '/threads/{id}/timeline', ({ path }) => {
    const items = messages
      .filter(({ threadId }) => threadId === path.id)
      .map((message) => ({ type: 'message' as const, message }));
    return { ...buildPage(items), previousCursor: null };
  });

  server.handle('post', '/messages', ({ body: { attachmentIds = [], ...fields } }) => {
    const attachments = attachmentIds.map((id) => buildAttachment({ id }));
    const at = new Date().toISOString();
    return findMessage(fields.id) ?? addMessage({ ...fields, attachments, status: 'sent', at });
  });
  server.handle('post', '/messages/{id}/retry', ({ path, body }) => {
    const message = findMessage(path.id);
    return message ? Object.assign(message, body, { status: 'sent' }) : buildNotFoundResponse();
  });
  server.handle('delete', '/messages/{id}', ({ path }) => {
    const index = messages.findIndex(({ id }) => id === path.id);
    messages.splice(index, 1);
  });
  server.handle('get', '/media/{userId}/{fileId}.{extension}', () => new Response('content'));

  return { messages, unreadCounts, addMessage, savedReplies: installSavedReplyRoutes(server) };
}
