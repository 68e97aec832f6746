import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '../../../test/render';
import { TimeField } from './TimeField';

function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Until').props;
  fireEvent.press(screen.getByRole('button', { name: 'Until' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker works in wall-clock time, and midnight as an end is 24:00', async () => {
  const onChange = jest.fn();
  await renderScreen(<TimeField end label="Until" value="17:30" onChange={onChange} />);
  const { value, timeZoneName, onValueChange } = openPicker();
  expect([value.toISOString().slice(11, 16), timeZoneName]).toEqual(['17:30', 'UTC']);
  onValueChange({}, new Date('2000-01-01T09:15:00Z'));
  onValueChange({}, new Date('2000-01-01T00:00:00Z'));
  expect(onChange.mock.calls).toEqual([['09:15'], ['24:00']]);
});
