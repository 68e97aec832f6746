import { screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, serve } from '../../../test/memoryServer';
import { press, renderScreen } from '../../../test/render';
import NotificationSettingsScreen from './NotificationSettingsScreen';

const SETTINGS = {
  kinds: { request: true, message: true },
  fallback: true,
  fallbackTo: 'nanny@example.com',
  quietHours: { enabled: false, start: '22:00', end: '07:00' },
};

const toggle = (name) => screen.getByRole('switch', { name });

test('a toggle saves only itself, and one that fails is taken back with the reason', async () => {
  const calls = serve({
    'GET /notifications/settings': SETTINGS,
    'PATCH /notifications/settings': ({ body }) => {
      if (!body.kinds) throw NO_REPLY;
      return { ...SETTINGS, kinds: { ...SETTINGS.kinds, ...body.kinds } };
    },
  });
  await renderScreen(<NotificationSettingsScreen />);
  await press('Messages', 'switch');
  await waitFor(() => expect(toggle('Messages')).not.toBeChecked());
  expect(calls.at(-1).body).toEqual({ kinds: { message: false } });

  await press('E-mail me what I miss', 'switch');
  await screen.findByText(/could not reach the server/);
  await waitFor(() => expect(toggle('E-mail me what I miss')).toBeChecked());
  expect(toggle('Messages')).not.toBeChecked();
});
