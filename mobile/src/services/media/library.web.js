import { chooseDocument, PHOTO_TYPES } from './documents';

/** A browser's file dialog needs no permission. */
export const askForLibrary = async () => true;

// expo-image-picker refuses a file whose media type the browser does not know, such as HEIC.
export async function chooseFromLibrary({ videos }) {
  const asset = await chooseDocument(videos ? [...PHOTO_TYPES, 'video/*'] : PHOTO_TYPES);
  return asset && { uri: asset.uri, isVideo: videos && asset.mimeType.startsWith('video/') };
}
