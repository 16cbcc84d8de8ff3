import type { Schemas } from '../api/types';

export type Campaign = Schemas['Campaign'];
export type CampaignState = Schemas['CampaignState'];
export type CampaignPreview = Schemas['CampaignPreview'];
export type SendBlocker = Schemas['SendBlocker'];
export type SendRequest = Schemas['CampaignSendRequest'];
export type WaitReason = Schemas['WaitReason'];

/** The two lists of messages that a started campaign has. */
export type CampaignMessageKind = 'replies' | 'failures';
