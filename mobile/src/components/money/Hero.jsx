import { tidyTyped } from '@childcare/rules/typed';
import { View } from 'react-native';

import { breakable } from '../../utils/breakable';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

// The most characters that each size fits on a line of a 320-point phone.
function variantFor(amount) {
  const { length } = tidyTyped(amount);
  return length <= 14 ? 'title' : length <= 17 ? 'heading' : 'section';
}

/** The navy card with a screen's main amount. */
export function Hero({ label, amount, children }) {
  return (
    <Card fill="solidNavy" className="gap-3">
      <View accessible role="group" aria-label={`${label} ${amount}`}>
        <Text variant="overline" color="on-navy">
          {label}
        </Text>
        <Text variant={variantFor(amount)} color="white" maxFontSizeMultiplier={1.3}>
          {breakable(amount)}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** A lesser figure inside a Hero. In a wrapping row, two share a line where they fit. */
export function HeroFigure({ label, value, detail }) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, detail].filter(Boolean).join(' ')}
      className="min-w-[48%] max-w-full grow rounded-box bg-navy-raised px-3 py-2"
    >
      <Text variant="small" color="on-navy">
        {label}
      </Text>
      <Text variant="strong" color="white">
        {value}
      </Text>
      {detail ? (
        <Text variant="small" color="on-navy">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
