import { screen } from '@testing-library/react-native';

import { requestWith, setServerTime, tap } from '../../../test/bookings';
import { serve } from '../../../test/memoryServer';
import { renderScreen, typeInto } from '../../../test/render';
import BookingsScreen from './BookingsScreen';

const NAMES = ['Lina', 'Omar', 'Sara', 'Adam', 'Maya', 'Zaid', 'Hala', 'أسامة'];
const active = NAMES.map((name, index) =>
  requestWith({
    id: name,
    status: 'active',
    parent: { displayName: `Family ${index}` },
    children: [{ id: name, name }],
    end: `2027-02-02T09:0${9 - index}:00Z`,
  }),
);
const families = () => screen.queryAllByText(/^Family/).map(({ props }) => props.children);

test('a full room is counted, ordered by pick-up, and searched by a child’s name', async () => {
  setServerTime('2027-02-02T10:00:00Z');
  serve({
    'GET /bookings': { items: active, nextCursor: null },
    [`POST /bookings/${encodeURIComponent('أسامة')}/complete`]: {
      ...active[7],
      status: 'completed',
    },
  });
  await renderScreen(<BookingsScreen />, { params: { view: 'active' } });
  await screen.findByText('8 children in care');
  expect(families()[0]).toBe('Family 7');

  await typeInto('Find a child or parent', 'Noor');
  expect(screen.getByText(/Nobody by that name/)).toBeOnTheScreen();
  await typeInto('Find a child or parent', 'اسامه');
  expect(families()).toEqual(['Family 7']);
  await tap('Complete');
  await screen.findByText(/You earned SAR.221\.00/);
  expect(screen.queryByDisplayValue('اسامه')).toBeNull();
});
