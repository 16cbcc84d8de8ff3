import type { ComponentProps } from 'react';

import type { Campaign, CampaignState } from '../../campaigns/models';
import { Tag } from '../ui';

const TAGS: Record<CampaignState | 'waiting' | 'notStarted', ComponentProps<typeof Tag>> = {
  draft: { label: 'Draft', icon: 'pencil', tone: 'neutral' },
  notStarted: { label: 'Not sent', icon: 'alert-circle', tone: 'danger' },
  scheduled: { label: 'Scheduled', icon: 'time', tone: 'accent' },
  sending: { label: 'Sending', icon: 'paper-plane', tone: 'solid' },
  waiting: { label: 'Waiting', icon: 'pause', tone: 'warning' },
  done: { label: 'Done', icon: 'checkmark-circle', tone: 'success' },
  cancelled: { label: 'Canceled', icon: 'close-circle', tone: 'neutral' },
};

export function CampaignStateTag({ campaign }: { campaign: Campaign }) {
  if (campaign.waitReason) {
    return <Tag {...TAGS.waiting} />;
  }
  return <Tag {...TAGS[campaign.startFailure ? 'notStarted' : campaign.state]} />;
}
