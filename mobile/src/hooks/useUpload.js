import { useIsMutating } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { uploadFile } from '../services/media/upload';

export const UPLOADS = ['upload'];

/** Whether a chosen file is still being prepared or sent, so that its form can wait for it. */
export const useIsUploading = () => useIsMutating({ mutationKey: UPLOADS }) > 0;

/** `send(file)` resolves to the file's url and skips one that is up already. `progress` is 0 to 1, or null. */
export function useUpload() {
  const [progress, setProgress] = useState(null);
  const sent = useRef(null);

  async function send({ uri }) {
    if (sent.current?.uri !== uri) {
      setProgress(0);
      const url = await uploadFile(uri, setProgress).finally(() => setProgress(null));
      sent.current = { uri, url };
    }
    return sent.current.url;
  }

  const forget = () => {
    sent.current = null;
  };

  return { send, forget, progress };
}
