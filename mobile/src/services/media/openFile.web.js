import { signedLinkTo } from '../../api/media';

// A tab opened after the wait for the link would be blocked as a pop-up.
export async function openStoredFile(url) {
  const tab = window.open();
  try {
    tab.opener = null;
    tab.location = await signedLinkTo(url);
  } catch (error) {
    tab?.close();
    throw error;
  }
}
