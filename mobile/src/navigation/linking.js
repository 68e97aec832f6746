import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { ONBOARDING, STACK_SCREENS, TAB_SCREENS, WELCOME } from './screens';

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [createURL('/'), 'childcare://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A link opens over the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(TAB_SCREENS) },
      ...pathsOf([...STACK_SCREENS, WELCOME, ONBOARDING]),
    },
  },
};
