import { View } from 'react-native';

/** FlashList throws when a row reports its size just after the list has shrunk past that row. */
export function ListCell({ onLayout, ...cell }) {
  function reportSize(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes('out of bounds')) throw error;
    }
  }
  return <View {...cell} onLayout={reportSize} />;
}
