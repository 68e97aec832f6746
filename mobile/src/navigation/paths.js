// Every screen by name, with its deep link.

export const TAB_PATHS = {
  Home: '',
  Requests: 'requests',
  Bookings: 'bookings',
  Chats: 'chats',
  Stories: 'stories',
};

/** These open over the tabs. */
export const STACK_PATHS = {
  // Anyone can craft a link, so only a notification's own buttons may pass `action`.
  BookingDetail: { path: 'bookings/:id', parse: { action: () => undefined } },
  Availability: 'availability',
  Earnings: 'earnings',
  Transactions: 'transactions',
  Transaction: 'transactions/:id',
  Wallet: 'wallet',
  Releases: 'wallet/releases',
  Settlement: 'settlements/:id',
  BankAccounts: 'bank-accounts',
  Notifications: 'notifications',
  NotificationSettings: 'settings/notifications',
  Conversation: 'chats/:id',
  NewStory: 'stories/new',
  Story: 'stories/:id',
  Profile: 'profile',
  EditProfile: 'profile/edit',
  Qualification: 'profile/qualification/:id?',
  Services: 'services',
  Reviews: 'reviews',
  Settings: 'settings',
};

export const ENTRY_PATHS = { Welcome: 'welcome', Onboarding: 'onboarding' };
