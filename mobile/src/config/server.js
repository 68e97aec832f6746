import { NativeModules, Platform } from 'react-native';

const port = process.env.EXPO_PUBLIC_API_PORT || '4000';

function nearestServer() {
  const inBrowser = Platform.OS === 'web';
  if (inBrowser && !__DEV__) return window.location.origin;
  // In development the server runs on the machine that this code came from.
  const source = inBrowser
    ? window.location.href
    : NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${/^https?:\/\/([^/:]+)/.exec(source)?.[1] ?? 'localhost'}:${port}`;
}

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || nearestServer()).replace(/\/+$/, '');
