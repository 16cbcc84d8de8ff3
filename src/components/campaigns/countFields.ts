/** The members of `Campaign.counts`, in display order. */
export const COUNT_FIELDS = [
  { name: 'sent', label: 'Sent', icon: 'paper-plane', color: 'textMuted' },
  { name: 'delivered', label: 'Delivered', icon: 'checkmark-circle', color: 'primary' },
  { name: 'failed', label: 'Failed', icon: 'alert-circle', color: 'danger' },
  { name: 'optedOut', label: 'Opted out', icon: 'remove-circle', color: 'vip' },
] as const;
