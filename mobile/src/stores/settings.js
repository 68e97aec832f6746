import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to this phone, and so outlast a sign-out. */
export const useSettingsStore = create(
  persist(() => ({ language: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en' }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const currentLanguage = () => useSettingsStore.getState().language;
