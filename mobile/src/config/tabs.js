/** The tab bar, in order. `count` names the figure of Home's summary that its badge shows. */
export const TABS = {
  Home: { icon: 'home-outline' },
  Requests: { icon: 'inbox-arrow-down-outline', count: 'requestCount' },
  Bookings: { icon: 'calendar-month-outline' },
  Chats: { icon: 'chat-outline', count: 'unreadChats' },
  Stories: { icon: 'play-circle-outline' },
};
