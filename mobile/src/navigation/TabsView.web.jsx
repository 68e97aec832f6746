import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBar } from './TabBar';

const FIRST_PAINT_MS = 400;

const BEHIND = { zIndex: -1 };
// Keeps the tab's layout and scroll position, but neither paints it nor lets the keyboard in.
const ASLEEP = { zIndex: -1, contentVisibility: 'hidden' };

function Scene({ focused, descriptor }) {
  const [drawn, setDrawn] = useState(false);
  const [painted, setPainted] = useState(false);
  if (!drawn && (focused || !descriptor.options.lazy)) setDrawn(true);

  // A first paint costs three times a later one, so a tab drawn ahead has it behind the others.
  useEffect(() => {
    if (!drawn) return undefined;
    const timer = setTimeout(() => setPainted(true), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [drawn]);

  if (!drawn) return null;
  const away = painted ? ASLEEP : BEHIND;
  return (
    <View aria-hidden={!focused} style={[StyleSheet.absoluteFill, !focused && away]}>
      {descriptor.render()}
    </View>
  );
}

/**
 * The navigator's own view switches pointer events, so that a browser restyles and repaints both
 * tabs at each tap, and it leaves the hidden ones open to the keyboard.
 */
export function TabsView({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <View className="flex-1">
        {state.routes.map(({ key }, index) => (
          <Scene key={key} focused={index === state.index} descriptor={descriptors[key]} />
        ))}
      </View>
      <TabBar state={state} navigation={navigation} insets={insets} />
    </View>
  );
}
