import Constants from 'expo-constants';
import { Platform } from 'react-native';

const port = process.env.EXPO_PUBLIC_API_PORT || '4000';

function nearestServer() {
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${devHost}:${port}`;
}

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || nearestServer()).replace(/\/+$/, '');
