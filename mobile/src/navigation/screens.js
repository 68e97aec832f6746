import { lazyScreen } from './lazyScreen';

const screen = (name, path, load) => ({ name, path, component: lazyScreen(load) });

export const WELCOME = screen(
  'Welcome',
  'welcome',
  () => import('../screens/signIn/WelcomeScreen'),
);
export const ONBOARDING = screen(
  'Onboarding',
  'onboarding',
  () => import('../screens/signIn/OnboardingScreen'),
);

export const TAB_SCREENS = [
  screen('Home', '', () => import('../screens/home/HomeScreen')),
  screen('Requests', 'requests', () => import('../screens/bookings/RequestsScreen')),
  screen('Bookings', 'bookings', () => import('../screens/bookings/BookingsScreen')),
  screen('Chats', 'chats', () => import('../screens/chat/ChatsScreen')),
  screen('Stories', 'stories', () => import('../screens/stories/StoriesScreen')),
];

// Anyone can craft a link, so only a notification's own buttons may pass `action`.
const BOOKING_LINK = { path: 'bookings/:id', parse: { action: () => undefined } };

/** The screens that open over the tabs. Each path is also a deep link. */
// prettier-ignore
export const STACK_SCREENS = [
  // Bookings and availability
  screen('BookingDetail', BOOKING_LINK, () => import('../screens/bookings/BookingDetailScreen')),
  screen('Availability', 'availability', () => import('../screens/availability/AvailabilityScreen')),

  // Money
  screen('Earnings', 'earnings', () => import('../screens/money/EarningsScreen')),
  screen('Transactions', 'transactions', () => import('../screens/money/TransactionsScreen')),
  screen('Transaction', 'transactions/:id', () => import('../screens/money/TransactionScreen')),
  screen('Wallet', 'wallet', () => import('../screens/money/WalletScreen')),
  screen('Releases', 'wallet/releases', () => import('../screens/money/ReleasesScreen')),
  screen('Settlement', 'settlements/:id', () => import('../screens/money/SettlementScreen')),
  screen('BankAccounts', 'bank-accounts', () => import('../screens/money/BankAccountsScreen')),

  // Notifications
  screen('Notifications', 'notifications', () => import('../screens/notifications/NotificationsScreen')),
  screen('NotificationSettings', 'settings/notifications', () => import('../screens/notifications/NotificationSettingsScreen')),

  // Chat and stories
  screen('Conversation', 'chats/:id', () => import('../screens/chat/ConversationScreen')),
  screen('NewStory', 'stories/new', () => import('../screens/stories/NewStoryScreen')),
  screen('Story', 'stories/:id', () => import('../screens/stories/StoryScreen')),

  // Profile and settings
  screen('Profile', 'profile', () => import('../screens/profile/ProfileScreen')),
  screen('EditProfile', 'profile/edit', () => import('../screens/profile/EditProfileScreen')),
  screen('Qualification', 'profile/qualification/:id?', () => import('../screens/profile/QualificationScreen')),
  screen('Services', 'services', () => import('../screens/profile/ServicesScreen')),
  screen('Reviews', 'reviews', () => import('../screens/profile/ReviewsScreen')),
  screen('Settings', 'settings', () => import('../screens/settings/SettingsScreen')),
];
