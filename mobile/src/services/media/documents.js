import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

// A browser on Windows or Linux knows no media type for an iPhone's photos.
export const PHOTO_TYPES = Platform.OS === 'web' ? ['image/*', '.heic', '.heif'] : ['image/*'];

/** Resolves to `{uri, mimeType}`, or to nothing if the person backs out. */
export const chooseDocument = async (type) =>
  (await getDocumentAsync({ type, base64: false })).assets?.[0];
