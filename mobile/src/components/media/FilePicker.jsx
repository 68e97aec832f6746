import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFilePicker } from '../../hooks/useFilePicker';
import { Button } from '../common/Button';
import { PickerStatus } from './PickerStatus';

/** Buttons for each source of a photo, and of `videos` or `pdfs` if asked for. */
export function FilePicker({ videos, pdfs, disabled, onPicked }) {
  const { t } = useTranslation();
  const picker = useFilePicker({ videos, pdfs, onPicked });
  const look = {
    compact: true,
    variant: 'secondary',
    className: 'grow',
    disabled: Boolean(disabled || picker.preparing),
  };
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...look}
          icon="camera-outline"
          label={t('media.camera')}
          onPress={picker.fromCamera}
        />
        <Button
          {...look}
          icon="image-outline"
          label={t('media.library')}
          onPress={picker.fromLibrary}
        />
        {pdfs && (
          <Button
            {...look}
            icon="file-outline"
            label={t('media.file')}
            onPress={picker.fromDocuments}
          />
        )}
      </View>
      <PickerStatus picker={picker} />
    </View>
  );
}
