import type { Schemas } from '../api/types';

export type Thread = Schemas['Thread'];
export type Message = Schemas['Message'];
export type Attachment = Schemas['Attachment'];
export type TimelineItem = Schemas['TimelineItem'];

/** In Unicode code points, as the server counts. */
export const MAX_BODY_LENGTH = 1600;
export const MAX_IMAGE_COUNT = 5;
