import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useDirection } from '../hooks/useDirection';
import { useStage } from '../hooks/useStage';
import StartingScreen from '../screens/signIn/StartingScreen';
import WelcomeScreen from '../screens/signIn/WelcomeScreen';
import { navigationRef, openWaitingScreen } from '../services/navigator';
import { usePalette } from '../theme/palette';
import { guarded } from './guarded';
import { LazyScreen } from './LazyScreen';
import { linking } from './linking';
import { STACK_PATHS } from './paths';
import { WhileSignedIn } from './WhileSignedIn';

const Stack = createNativeStackNavigator();

const lazily = (...names) => names.map((name) => ({ name, component: LazyScreen }));

const SCREENS_OF_STAGE = {
  signedOut: [{ name: 'Welcome', component: WelcomeScreen }],
  starting: [{ name: 'Starting', component: StartingScreen }],
  onboarding: lazily('Onboarding'),
  signedIn: lazily('Tabs', ...Object.keys(STACK_PATHS)),
};

export function RootNavigator() {
  const { t } = useTranslation();
  const direction = useDirection();
  const stage = useStage();
  const { page: background } = usePalette();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      linking={linking}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={openWaitingScreen}
      onStateChange={openWaitingScreen}
    >
      {/* A link to a screen of a later stage is kept, and opened when that stage comes. */}
      <Stack.Navigator
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenLayout={guarded}
        screenOptions={{ headerShown: false }}
      >
        {SCREENS_OF_STAGE[stage].map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {stage === 'signedIn' && <WhileSignedIn />}
    </NavigationContainer>
  );
}
