import { MAX_VIDEO_SECONDS } from '@childcare/rules/media';
import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useCamera } from '../../hooks/useCamera';
import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { ChoicePills } from '../common/ChoicePills';
import { ErrorNote } from '../common/ErrorNote';
import { IconButton } from '../common/IconButton';
import { Layer } from '../common/Layer';
import { FullScreen } from './FullScreen';

// In a browser expo-camera cannot record. There a phone's file dialog offers its camera for video.
const CAN_RECORD = Platform.OS !== 'web';

function StopButton({ startedAt, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const whole = MAX_VIDEO_SECONDS * 1000;
  const left = useFromClock((now) => format.countdown(Math.min(whole, startedAt + whole - now)));
  return (
    <Button variant="danger" icon="stop" label={t('media.stop', { left })} onPress={onPress} />
  );
}

function Controls({ camera, videos }) {
  const { t } = useTranslation();
  const { mode, mute } = camera.view;
  const busy = camera.startedAt !== null;
  const filming = mode === 'video';
  if (busy && filming) return <StopButton startedAt={camera.startedAt} onPress={camera.stop} />;
  return (
    <>
      <ErrorNote error={camera.failed && { message: t('media.cameraFailed') }} />
      {videos && CAN_RECORD && (
        <ChoicePills
          layout="fill"
          label={t('media.camera')}
          options={[
            { value: 'picture', label: t('media.photo') },
            { value: 'video', label: t('media.video') },
          ]}
          value={mode}
          onChange={camera.chooseMode}
        />
      )}
      <View className="flex-row items-center gap-3">
        <Button
          className="flex-1"
          icon={filming ? 'video-outline' : 'camera-outline'}
          label={t(filming ? (mute ? 'media.recordSilent' : 'media.record') : 'media.takePhoto')}
          busy={busy}
          disabled={!camera.ready}
          onPress={camera.shoot}
        />
        <IconButton
          icon="camera-flip-outline"
          variant="onNavy"
          label={t('media.flip')}
          disabled={busy}
          onPress={camera.flip}
        />
      </View>
    </>
  );
}

/** `onClose` gets the shot, or nothing if none was taken. */
export function CameraModal({ videos, onClose }) {
  const { t } = useTranslation();
  const view = useRef(null);
  const camera = useCamera(view, onClose);
  const leave = () => onClose();
  return (
    <Layer aria-label={t('media.camera')} onRequestClose={leave}>
      <FullScreen onClose={leave} footer={<Controls camera={camera} videos={videos} />}>
        <CameraView ref={view} style={StyleSheet.absoluteFill} {...camera.view} />
      </FullScreen>
    </Layer>
  );
}
