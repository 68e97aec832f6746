import { Image } from 'expo-image';

import { SERVER_URL } from '../config/server';
import { useSessionStore, wipeAtSignOut } from '../stores/session';

wipeAtSignOut(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));

/** An expo-image source for a stored photo. One refused for an old token loads with the next. */
export function useImageSource(url) {
  const token = useSessionStore(({ session }) => session?.accessToken);
  return { uri: SERVER_URL + url, cacheKey: url, headers: { Authorization: `Bearer ${token}` } };
}
