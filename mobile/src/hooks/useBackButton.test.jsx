import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { press, renderScreen } from '../../test/render';
import { Button } from '../components/common/Button';
import { navigationRef } from '../services/navigator';
import { useSelection } from './useSelection';

const BOOKINGS = [{ id: 'booking-1' }];

function Selecting() {
  const { active, choose } = useSelection(BOOKINGS);
  return <Button label={active ? 'Selecting' : 'Select'} onPress={() => choose(BOOKINGS)} />;
}

test('Back ends a selection first, and only then leaves the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((event, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const pressBack = () => act(() => [...handlers].findLast((handler) => handler()));

  await renderScreen(<Selecting />);
  await press('Select');
  pressBack();
  expect(screen.getByText('Select')).toBeOnTheScreen();
  pressBack();
  expect(navigationRef.getCurrentRoute().name).toBe('Previous');
});
