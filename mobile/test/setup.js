import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

import { queryClient } from '../src/api/queryClient';
import { i18n } from '../src/i18n/i18n';
import { useConnectionStore } from '../src/stores/connection';
import { useLayerStore } from '../src/stores/layers';
import { endSession } from '../src/stores/session';
import { useSettingsStore } from '../src/stores/settings';
import { serve } from './memoryServer';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-notifications', () => require('./memoryNotifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', currencyCode: 'SAR' }],
  getCalendars: () => [{ timeZone: 'Asia/Riyadh', firstWeekday: 1 }],
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
// Nothing is laid out here, so the list is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => void serve({}));

afterEach(async () => {
  cleanup();
  await endSession();
  queryClient.clear();
  useConnectionStore.setState({ online: true, live: false });
  useLayerStore.setState({ closedAt: 0 });
  useSettingsStore.setState({ language: 'en' });
  await i18n.changeLanguage('en');
});
