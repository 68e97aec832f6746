/** How each kind looks, the screen that it opens, and the one that lists several of it. */
export const KINDS = {
  request: { icon: 'calendar-clock', tint: 'orange', screen: 'BookingDetail', list: 'Requests' },
  bookingChange: { icon: 'calendar-sync-outline', tint: 'navy', screen: 'BookingDetail' },
  message: { icon: 'message-text-outline', tint: 'violet', screen: 'Conversation', list: 'Chats' },
  review: { icon: 'star-outline', tint: 'amber', screen: 'Reviews', list: 'Reviews' },
  settlement: { icon: 'wallet-outline', tint: 'green', screen: 'Wallet', list: 'Wallet' },
  verification: { icon: 'shield-check-outline', tint: 'navy', screen: 'Profile', list: 'Profile' },
};

const BAD_NEWS = { icon: 'alert-circle-outline', tint: 'red' };

// Notices that should not look like the rest of their kind.
const LOOKS = {
  booking_cancelled: { icon: 'calendar-remove-outline', tint: 'red' },
  booking_expired: { icon: 'timer-sand-complete', tint: 'grey' },
  profile_draft: BAD_NEWS,
  profile_suspended: BAD_NEWS,
  qualification_rejected: BAD_NEWS,
  settlement_rejected: BAD_NEWS,
  test: { icon: 'bell-check-outline', tint: 'green' },
};

export const lookOf = ({ kind, textKey }) => LOOKS[textKey] ?? KINDS[kind];
