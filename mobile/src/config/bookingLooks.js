/** How each status is drawn: its pill's tint, its icon, and its bar on the day calendar. */
export const STATUS_LOOKS = {
  requested: { tint: 'amber', icon: 'timer-sand', bar: 'bg-orange' },
  accepted: { tint: 'navy', icon: 'calendar-check-outline', bar: 'bg-navy-ink' },
  active: { tint: 'green', icon: 'play-circle-outline', bar: 'bg-green' },
  completed: { tint: 'violet', icon: 'check-all', bar: 'bg-field' },
  rejected: { tint: 'red', icon: 'close-circle-outline' },
  cancelled: { tint: 'red', icon: 'calendar-remove-outline' },
  expired: { tint: 'grey', icon: 'timer-off-outline' },
};

/** The provider's actions, in the order of their buttons: the way forward is under the thumb. */
export const ACTION_LOOKS = {
  reject: { variant: 'secondary' },
  cancel: { variant: 'secondary' },
  accept: { variant: 'primary', icon: 'check' },
  start: { variant: 'primary', icon: 'play-outline' },
  complete: { variant: 'navy', icon: 'check-all' },
};

export const DECISIONS = ['accept', 'reject'];
