import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from './api/queryClient';
import { GestureRoot } from './components/common/GestureRoot';
import { Notices } from './components/common/Layer';
import { useDirection } from './hooks/useDirection';
import { RootNavigator } from './navigation/RootNavigator';
import { startUp } from './services/startUp';
import { Scheme } from './theme/palette';
import { useDeviceScheme } from './theme/useDeviceScheme';

SplashScreen.preventAutoHideAsync();

export function App() {
  const direction = useDirection();
  const scheme = useDeviceScheme();
  const [started, setStarted] = useState(false);

  useEffect(() => {
    startUp().then(() => {
      setStarted(true);
      SplashScreen.hide();
    });
  }, []);

  if (!started) return null;
  return (
    <GestureRoot dir={direction} style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <Scheme value={scheme}>
            <RootNavigator />
            <Notices />
          </Scheme>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
