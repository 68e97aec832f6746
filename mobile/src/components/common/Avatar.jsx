import { View } from 'react-native';

import { useLargeText } from '../../hooks/useLargeText';
import { StoredImage } from '../media/StoredImage';
import { Text } from './Text';

// One letter: two Arabic initials would join up and read as a word.
const initialOf = (name) => [...name.trim()][0]?.toUpperCase();

/** Beside a name, so it gives way to large text unless it is to show `always`. */
export function Avatar({ name = '', url, size = 44, always }) {
  if (useLargeText() && !always) return null;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-navy-tint"
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        color="navy-ink"
        align="center"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initialOf(name)}
      </Text>
      {url ? <StoredImage url={url} /> : null}
    </View>
  );
}
