import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { ENTRY_PATHS, STACK_PATHS, TAB_PATHS } from './paths';

export const linking = {
  prefixes: [createURL('/'), 'childcare://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A link opens over the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS, ...ENTRY_PATHS },
  },
};
