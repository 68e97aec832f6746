import { useMutation } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useState } from 'react';

import { chooseDocument, PHOTO_TYPES } from '../services/media/documents';
import { failAs } from '../services/media/FileProblem';
import { askForLibrary, chooseFromLibrary } from '../services/media/library';
import { prepareFile } from '../services/media/prepare';
import { UPLOADS } from './useUpload';

const IDLE = {};

/**
 * Gets a file from the camera, the library or the documents, and calls `onPicked` once it is fit
 * to upload. Hand the result to <PickerStatus>, which shows the camera, progress and problems.
 */
export function useFilePicker({ videos = false, pdfs = false, onPicked }) {
  const [state, setState] = useState(IDLE);
  const onProgress = (progress) => setState({ preparing: true, progress });
  const { mutateAsync: prepare } = useMutation({
    mutationKey: UPLOADS,
    mutationFn: (chosen) => prepareFile(chosen, { pdfs, onProgress }),
  });

  const attempt = (step) =>
    step()
      .catch(failAs('fileUnreadable'))
      .catch((error) => setState({ error }));

  async function accept(chosen) {
    if (!chosen) return setState(IDLE);
    setState({ preparing: true });
    const file = await prepare(chosen);
    setState(IDLE);
    await onPicked(file);
  }

  return {
    ...state,
    videos,
    fromLibrary: () =>
      attempt(async () => {
        if (await askForLibrary()) await accept(await chooseFromLibrary({ videos }));
        else setState({ denied: 'library' });
      }),
    fromDocuments: () =>
      attempt(async () => accept(await chooseDocument(['application/pdf', ...PHOTO_TYPES]))),
    fromCamera: () =>
      attempt(async () => {
        const { granted } = await Camera.requestCameraPermissionsAsync();
        setState(granted ? { cameraOpen: true } : { denied: 'camera' });
      }),
    dismiss: () => setState(IDLE),
    closeCamera: (shot) => attempt(() => accept(shot)),
  };
}
