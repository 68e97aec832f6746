import { screen } from '@testing-library/react-native';

import { serve } from '../../../test/memoryServer';
import { press, renderScreen, typeInto } from '../../../test/render';
import OnboardingScreen from './OnboardingScreen';

test("it asks for what is missing, and proposes the phone's zone, currency and week", async () => {
  const calls = serve({ 'POST /profile': ({ body }) => body });
  await renderScreen(<OnboardingScreen />, { provider: null });
  await typeInto('Display name', ' Test Nursery ');
  await press('Centre', 'radio');
  await press('Create my profile');
  expect(screen.getByRole('alert')).toHaveTextContent('This is required');

  await typeInto('City', 'Riyadh');
  await press('Create my profile');
  expect(calls.flatMap(({ body }) => body ?? [])).toMatchObject([
    {
      type: 'centre',
      displayName: 'Test Nursery',
      timeZone: 'Asia/Riyadh',
      currency: 'SAR',
      weekStartsOn: 7,
    },
  ]);
});
