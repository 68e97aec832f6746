import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { queryClient } from '../src/api/queryClient';
import { Notices } from '../src/components/common/Layer';
import { i18n } from '../src/i18n/i18n';
import { navigationRef } from '../src/services/navigator';
import { keepTokens } from '../src/stores/session';
import { useSettingsStore } from '../src/stores/settings';

export const PROVIDER = {
  id: 'provider-1',
  type: 'nanny',
  displayName: 'Test Nanny',
  city: 'Riyadh',
  bio: '',
  languages: ['ar'],
  photoUrl: null,
  yearsExperience: 0,
  baseHourlyRate: 4000,
  currency: 'SAR',
  timeZone: 'Asia/Riyadh',
  weekStartsOn: 7,
  capacity: 1,
  status: 'approved',
};

const Stack = createNativeStackNavigator();

/** Draws `element` as a signed-in provider's screen. `provider: null` draws it signed out. */
export async function renderScreen(element, { language = 'en', provider = {}, params } = {}) {
  useSettingsStore.setState({ language });
  await i18n.changeLanguage(language);
  if (provider) {
    await keepTokens({ accessToken: 'access-1', refreshToken: 'refresh-1' }, 'session-1');
    queryClient.setQueryData(['profile'], { ...PROVIDER, ...provider });
  }
  const routes = [{ name: 'Previous' }, { name: 'Tested', params }];
  return render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef} initialState={{ index: 1, routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="Tested">
            {(props) => <element.type {...props} {...element.props} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Notices />
    </QueryClientProvider>,
  );
}

/** Taps the control with this label once it is there, and lets what follows settle. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function typeInto(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
