import { lazy, Suspense } from 'react';
import { StyleSheet } from 'react-native';

// Expo Go lacks the player, so it is loaded only when there is a video to show.
const Video = lazy(() => import('react-native-video'));

/** Fills its parent. Other props go to react-native-video. */
export function VideoPlayer({ uri, ...props }) {
  return (
    <Suspense>
      <Video
        source={{ uri }}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        style={StyleSheet.absoluteFill}
        {...props}
      />
    </Suspense>
  );
}
