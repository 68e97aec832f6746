import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ErrorNote } from '../common/ErrorNote';
import { Note } from '../common/Note';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { CameraModal } from './CameraModal';
import { TransferBar } from './TransferBar';

// No page can open a browser's settings, so there the note says where they are.
const IN_BROWSER = Platform.OS === 'web';

function DeniedNote({ access, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Note
      role="alert"
      icon="lock-outline"
      title={t(`media.denied.${access}`)}
      message={t(IN_BROWSER ? 'media.denied.inBrowser' : `media.denied.${access}Why`)}
    >
      <ButtonRow>
        {!IN_BROWSER && (
          <Button
            compact
            variant="secondary"
            label={t('media.openSettings')}
            onPress={openSettings}
          />
        )}
        <Button compact variant="link" label={t('common.notNow')} onPress={onDismiss} />
      </ButtonRow>
    </Note>
  );
}

/** Shows what a `useFilePicker` is doing, or why it could not. */
export function PickerStatus({ picker }) {
  const { t } = useTranslation();
  if (picker.cameraOpen) return <CameraModal videos={picker.videos} onClose={picker.closeCamera} />;
  if (picker.denied) return <DeniedNote access={picker.denied} onDismiss={picker.dismiss} />;
  if (picker.progress)
    return <TransferBar label={t('media.compressing')} progress={picker.progress} />;
  if (!picker.preparing) return <ErrorNote error={picker.error} />;
  return (
    <View className="flex-row items-center gap-2">
      <Spinner />
      <Text variant="small" color="muted">
        {t('media.preparing')}
      </Text>
    </View>
  );
}
