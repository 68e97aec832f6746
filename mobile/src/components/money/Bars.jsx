import { useState } from 'react';
import { View } from 'react-native';

import { useDirection } from '../../hooks/useDirection';
import { classes } from '../../utils/classes';
import { Text } from '../common/Text';

const HEIGHT = 132;
const STUB = 3;

/**
 * `bars` is `[{value, tick?}]`. A month's bars are too thin to hit, so the whole chart is one
 * surface that chooses the bar under a tap or a sliding finger.
 */
export function Bars({ bars, chosen, label, onChoose }) {
  const mirrored = useDirection() === 'rtl';
  const [width, setWidth] = useState(0);
  const highest = Math.max(...bars.map(({ value }) => value));

  function chooseAt({ nativeEvent: { locationX } }) {
    const along = mirrored ? width - locationX : locationX;
    const index = Math.floor((along / width) * bars.length);
    if (index in bars) onChoose(index);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={chooseAt}
      onResponderRelease={chooseAt}
    >
      <View className="pointer-events-none select-none flex-row">
        {bars.map(({ value, tick }, index) => (
          <View key={index} className="min-w-0 flex-1 items-center gap-1">
            <View className="w-full items-center justify-end" style={{ height: HEIGHT }}>
              <View
                className={classes(
                  'w-2/3 rounded-t-md',
                  index === chosen ? 'bg-orange' : value > 0 ? 'bg-navy-ink' : 'bg-line',
                )}
                style={{ height: STUB + (value / highest) * (HEIGHT - STUB) }}
              />
            </View>
            <Text
              variant="caption"
              align="center"
              color={index === chosen ? 'orange-ink' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className="w-10"
            >
              {tick}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
