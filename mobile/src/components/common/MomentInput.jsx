import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../theme/palette';
import { classes } from '../../utils/classes';
import { inputBox } from './FieldFrame';
import { Text } from './Text';

// The values are wall-clock text, so the picker works in UTC, where no clock change moves them.
const MODES = {
  time: {
    toDate: (text) => new Date(`2000-01-01T${text}:00Z`),
    toText: (date) => date.toISOString().slice(11, 16),
    show: (format, text) => text,
  },
  date: {
    toDate: (text) => new Date(`${text}T12:00:00Z`),
    toText: (date) => date.toISOString().slice(0, 10),
    show: (format, text) => format.date(text),
  },
};

/** The platform's own picker for a `time` ("HH:mm") or a `date` ("YYYY-MM-DD"). */
export function MomentInput({ mode, label, value, min, max, invalid, onChange }) {
  const format = useFormat();
  const colors = usePalette();
  const { toDate, toText, show } = MODES[mode];
  const picker = {
    mode,
    value: toDate(value),
    minimumDate: min && toDate(min),
    maximumDate: max && toDate(max),
    timeZoneName: 'UTC',
    onValueChange: (event, date) => onChange(toText(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View className={classes(inputBox(invalid), 'items-start justify-center')}>
        <DateTimePicker
          {...picker}
          accessibilityLabel={label}
          display="compact"
          locale={format.locale}
          accentColor={colors['navy-ink']}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={show(format, value)}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      className={classes(inputBox(invalid), 'justify-center active:opacity-70')}
    >
      <Text>{show(format, value)}</Text>
    </Pressable>
  );
}
