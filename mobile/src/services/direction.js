import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOADED_FOR = 'direction-reloaded-for';

/** Native layout reads its direction once, at start-up, so a change needs a reload. */
export async function applyDirection(direction) {
  const rtl = direction === 'rtl';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  // Expo Go resets the direction at each launch, which would otherwise reload for ever.
  const alreadyTried = (await AsyncStorage.getItem(RELOADED_FOR)) === direction;
  await AsyncStorage.setItem(RELOADED_FOR, direction);
  if (I18nManager.isRTL !== rtl && !alreadyTried) await reloadAppAsync();
}
