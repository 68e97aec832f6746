import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import Bookings from '../screens/bookings/BookingsScreen';
import Requests from '../screens/bookings/RequestsScreen';
import Chats from '../screens/chat/ChatsScreen';
import Home from '../screens/home/HomeScreen';
import Stories from '../screens/stories/StoriesScreen';
import { guarded } from './guarded';
import { TabBar } from './TabBar';
import { TabsView } from './TabsView';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = Object.entries({ Home, Requests, Bookings, Chats, Stories });
const PAUSE_MS = 400;

/** How many tabs are drawn ahead of their first visit: one by one, so that no tap waits long. */
function useTabsDrawnAhead() {
  const inFront = useIsFocused();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (!inFront || count === TAB_SCREENS.length) return undefined;
    const timer = setTimeout(() => setCount(count + 1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [inFront, count]);
  return count;
}

export function MainTabs() {
  const drawnAhead = useTabsDrawnAhead();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
      layout={(props) => <TabsView {...props} />}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_SCREENS.map(([name, component], index) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ lazy: index >= drawnAhead }}
        />
      ))}
    </Tabs.Navigator>
  );
}
