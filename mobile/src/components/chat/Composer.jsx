import { MAX_LENGTH } from '@childcare/rules/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useComposer } from '../../hooks/useComposer';
import { useFilePicker } from '../../hooks/useFilePicker';
import { ErrorNote } from '../common/ErrorNote';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';
import { PickerStatus } from '../media/PickerStatus';
import { Picture } from '../media/Picture';

export function Composer({ conversationId }) {
  const { t } = useTranslation();
  const { text, photo, canSend, change, send } = useComposer(conversationId);
  const picker = useFilePicker({ onPicked: (file) => change({ photo: file }) });
  const limit = MAX_LENGTH.message;
  // `maxLength` would cut a pasted text short without a word.
  const tooLong = text.trim().length > limit;
  const source = { variant: 'plain', disabled: picker.preparing };

  function submit() {
    if (picker.error) picker.dismiss();
    send();
  }

  return (
    <>
      <PickerStatus picker={picker} />
      <ErrorNote error={tooLong && { message: t('problems.too_long', { limit }) }} />
      {photo && (
        <View className="flex-row items-center gap-3">
          <Picture uri={photo.uri} label={t('media.photo')} className="h-16 w-16 rounded-box" />
          <IconButton
            icon="close"
            label={t('chat.removePhoto')}
            onPress={() => change({ photo: undefined })}
          />
        </View>
      )}
      <View className="-ms-2 flex-row items-end gap-2">
        <IconButton
          {...source}
          className="-me-2"
          icon="camera-outline"
          label={t('media.camera')}
          onPress={picker.fromCamera}
        />
        <IconButton
          {...source}
          className="-me-1"
          icon="image-outline"
          label={t('media.library')}
          onPress={picker.fromLibrary}
        />
        <Input
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={text}
          onChangeText={(typed) => change({ text: typed })}
          className="max-h-32 min-h-touch min-w-0 flex-1 rounded-control border border-field bg-card px-3 py-2.5 web:leading-snug web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          disabled={!canSend || tooLong}
          onPress={submit}
        />
      </View>
    </>
  );
}
