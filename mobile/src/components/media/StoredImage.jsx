import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useImageSource } from '../../hooks/useImageSource';
import { useOnline } from '../../stores/connection';

/** Fills its parent with a photo on this device. Without a `label` it is decoration. */
export const FillImage = ({ source, label = '', fit = 'cover' }) =>
  source ? (
    <Image
      source={source}
      accessibilityLabel={label}
      accessible={Boolean(label)}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  ) : null;

/** Fills its parent with a photo from the server. What lies beneath shows until it has loaded. */
export function StoredImage({ url, ...props }) {
  const source = useImageSource(url);
  const online = useOnline();
  // A recycled row must not show its last photo, and one that failed offline gets another try.
  return <FillImage key={`${url} ${online}`} source={source} {...props} />;
}
