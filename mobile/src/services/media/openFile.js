import { openURL } from 'expo-linking';

import { signedLinkTo } from '../../api/media';

/** Shows a stored file, such as a PDF, in the system's viewer. */
export const openStoredFile = async (url) => openURL(await signedLinkTo(url));
