import { screen, waitFor } from '@testing-library/react-native';

import { serve } from '../../../test/memoryServer';
import { press, renderScreen } from '../../../test/render';
import { currentSession } from '../../stores/session';
import { DeletionSheet } from './DeletionSheet';

const FREE = { blockedBy: null, balance: 0, currency: 'SAR', openRequests: 0 };
const confirmButton = () => screen.getByRole('button', { name: 'Delete for good' });

test('a blocked deletion gives its reason and leads to what blocks it', async () => {
  const onOpen = jest.fn();
  serve({
    'GET /profile/deletion': {
      ...FREE,
      blockedBy: 'settlement_open',
      message: 'A settlement is open',
    },
  });
  await renderScreen(<DeletionSheet onOpen={onOpen} />);
  await screen.findByText('A settlement is open');
  expect(confirmButton()).toBeDisabled();
  await press('Open wallet');
  expect(onOpen).toHaveBeenCalledWith('Wallet');
});

test('a balance has to be confirmed, and deleting signs out', async () => {
  const calls = serve({
    'GET /profile/deletion': { ...FREE, balance: 3400, openRequests: 2 },
    'DELETE /profile': '',
  });
  await renderScreen(<DeletionSheet />);
  await screen.findByText(/still holds SAR\s34\.00/);
  expect(screen.getByText('The 2 requests that are waiting will be rejected.')).toBeOnTheScreen();
  expect(confirmButton()).toBeDisabled();
  await press('Delete with this balance left', 'switch');
  await press('Delete for good');
  await waitFor(() => expect(currentSession()).toBeNull());
  expect(calls.map(({ route }) => route)).toContain('DELETE /profile');
});
