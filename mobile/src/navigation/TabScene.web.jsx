import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/** In a browser the other tabs stay painted behind this one, where the keyboard must not reach. */
export function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} className="flex-1">
      {children}
    </View>
  );
}
