import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `wanted` and its screen is in front, Android's back button calls `onBack` instead of leaving. */
export function useBackButton(wanted, onBack) {
  const navigation = useNavigation();
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!wanted || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation.isFocused()) return false;
      back();
      return true;
    });
    return () => listener.remove();
  }, [wanted, navigation]);
}
