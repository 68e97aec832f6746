import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useDirection } from '../../hooks/useDirection';
import { usePalette } from '../../theme/palette';

const POINTS_SIDEWAYS = /(^|-)(left|right|send|logout|reply|half)(-|$)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** Decoration: hidden from screen readers. Arrows and chevrons turn round in Arabic. */
export function Icon({ name, size = 22, color = 'navy-ink' }) {
  const colors = usePalette();
  const mirrored = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored ? MIRRORED : undefined}
    />
  );
}
