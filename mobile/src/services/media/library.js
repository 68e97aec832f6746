import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

/** Android's picker needs no permission. iOS needs one to read a video's original. */
export const askForLibrary = async () =>
  Platform.OS === 'android' || (await requestMediaLibraryPermissionsAsync()).granted;

/** Resolves to `{uri, isVideo, seconds}`, or to nothing if the person backs out. */
export async function chooseFromLibrary({ videos }) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: videos ? ['images', 'videos'] : ['images'],
    shouldDownloadFromNetwork: true,
  });
  const asset = assets?.[0];
  return (
    asset && { uri: asset.uri, isVideo: asset.type === 'video', seconds: asset.duration / 1000 }
  );
}
