import { MAX_VIDEO_SECONDS } from '@childcare/rules/media';
import { Camera } from 'expo-camera';
import { useState } from 'react';

import { serverNow } from '../stores/clock';

/** Drives the CameraView in the ref `camera`. `onShot` gets `{uri, isVideo}`. */
export function useCamera(camera, onShot) {
  const [facing, setFacing] = useState('back');
  const [mode, setMode] = useState('picture');
  const [mute, setMute] = useState(true);
  const [ready, setReady] = useState(false);
  const [failed, setFailed] = useState(false);
  const [startedAt, setStartedAt] = useState(null);

  async function chooseMode(next) {
    // Without the microphone a story can still be a silent video.
    if (next === 'video') setMute(!(await Camera.requestMicrophonePermissionsAsync()).granted);
    setMode(next);
  }

  function shoot() {
    const isVideo = mode === 'video';
    setFailed(false);
    setStartedAt(serverNow());
    const shot = isVideo
      ? camera.current.recordAsync({ maxDuration: MAX_VIDEO_SECONDS })
      : camera.current.takePictureAsync({ imageType: 'jpg' });
    shot
      // Closing the camera ends a recording too, and then it is not wanted.
      .then(({ uri }) => camera.current && onShot({ uri, isVideo }))
      .catch(() => setFailed(true))
      .finally(() => setStartedAt(null));
  }

  return {
    view: {
      facing,
      mode,
      mute,
      videoQuality: '720p',
      onCameraReady: () => setReady(true),
      onMountError: () => setFailed(true),
    },
    ready,
    failed,
    startedAt,
    chooseMode,
    shoot,
    stop: () => camera.current.stopRecording(),
    flip: () => setFacing(facing === 'back' ? 'front' : 'back'),
  };
}
