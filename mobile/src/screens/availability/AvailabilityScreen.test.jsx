import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NO_REPLY, serve } from '../../../test/memoryServer';
import { press, renderScreen } from '../../../test/render';
import AvailabilityScreen from './AvailabilityScreen';

const MONDAY = { weekday: 1, start: '09:00', end: '12:00' };

async function editMonday({ save, rules = [MONDAY] } = {}) {
  const hours = {
    rules,
    exceptions: [],
    capacity: 1,
    paused: false,
    today: '2027-02-01',
    misfits: [],
  };
  const calls = serve({
    'GET /availability': () => ({ ...hours }),
    'PUT /availability': save ?? (({ body }) => ({ ...Object.assign(hours, body) })),
  });
  await renderScreen(<AvailabilityScreen />);
  await press(/^Monday/);
  const saved = () =>
    calls.flatMap(({ body }) => body?.rules ?? []).map((rule) => Object.values(rule).join(' '));
  return { hours, saved };
}

async function pickTime(label, time) {
  const field = screen.getByLabelText(label);
  if (Platform.OS === 'android') fireEvent.press(field);
  const picker = Platform.OS === 'ios' ? field.props : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, new Date(`2000-01-01T${time}:00Z`)));
}

test('an overlap is refused on the later row, and clears when it is put right', async () => {
  const { saved } = await editMonday();
  await press('Add hours');
  await pickTime('From, range 2', '11:00');
  await press('Save');
  await within(screen.getByLabelText('Range 2')).findByText('Overlaps 09:00–12:00');
  expect(within(screen.getByLabelText('Range 1')).queryByRole('alert')).toBeNull();
  expect(saved()).toEqual([]);

  await pickTime('From, range 2', '12:00');
  expect(screen.queryByText(/Overlaps/)).toBeNull();
});

test('a night is refused until it is split over the two days', async () => {
  const { saved } = await editMonday();
  await pickTime('From, range 1', '22:00');
  await pickTime('To, range 1', '02:00');
  await press('Save');
  await screen.findByText('The end must be later than the start');
  await press('Overnight? Continue into Tuesday');
  await press('Save');
  await screen.findByText('Saved');
  expect(saved()).toEqual(['1 22:00 24:00', '2 00:00 02:00']);
});

test.each([
  ['shortened', () => pickTime('To, range 1', '01:00'), ['1 22:00 24:00', '2 00:00 01:00']],
  ['ended at midnight', () => pickTime('To, range 1', '00:00'), ['1 22:00 24:00']],
  ['removed', () => press('Remove range 1'), []],
])('a stored night is %s as a whole', async (name, change, night) => {
  const rules = [
    { weekday: 1, start: '22:00', end: '24:00' },
    { weekday: 2, start: '00:00', end: '02:00' },
    { weekday: 2, start: '09:00', end: '12:00' },
  ];
  const { saved } = await editMonday({ rules });
  expect(screen.getByText('Saved as 22:00–24:00, and 00:00–02:00 on Tuesday')).toBeOnTheScreen();
  await change();
  await press('Save');
  await screen.findByText('Saved');
  expect(saved().sort()).toEqual([...night, '2 09:00 12:00']);
});

test('a day is copied to others, keeping what another phone saved meanwhile', async () => {
  const { hours, saved } = await editMonday();
  hours.rules = [MONDAY, { weekday: 6, start: '10:00', end: '11:00' }];
  await press('Wed', 'checkbox');
  await press('Save');
  await screen.findByText('Saved');
  expect(saved().sort()).toEqual(['1 09:00 12:00', '3 09:00 12:00', '6 10:00 11:00']);
});

test('a day has at most three ranges, and a failed save keeps them', async () => {
  await editMonday({ save: () => Promise.reject(NO_REPLY) });
  await press('Add hours');
  await press('Add hours');
  expect(screen.queryByRole('button', { name: 'Add hours' })).toBeNull();
  await press('Save');
  await screen.findByText(/could not reach the server/);
  await press('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Range 3')).toBeOnTheScreen();
});
