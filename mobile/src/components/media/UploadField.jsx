import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UPLOADS, useUpload } from '../../hooks/useUpload';
import { classes } from '../../utils/classes';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { Note } from '../common/Note';
import { Text } from '../common/Text';
import { FilePicker } from './FilePicker';
import { Picture } from './Picture';
import { TransferBar } from './TransferBar';

function Preview({ file, url, kind, round, label }) {
  const { t } = useTranslation();
  const isPdf = (file?.kind ?? kind) === 'pdf';
  return (
    <View className={classes('flex-row items-center gap-3', round && 'justify-center')}>
      <Picture
        {...(isPdf ? { icon: 'file-pdf-box' } : { url, uri: file?.uri, label })}
        {...(round && { icon: 'account-outline' })}
        className={classes(
          'bg-navy-tint',
          round ? 'h-24 w-24 rounded-full' : 'h-20 w-20 rounded-box',
        )}
      />
      {!round && (
        <Text numberOfLines={2} className="flex-1">
          {file?.name ?? t(isPdf ? 'media.pdf' : 'media.photo')}
        </Text>
      )}
    </View>
  );
}

/**
 * A form field whose value is a stored file's url. It uploads a photo, or with `pdfs` also a PDF,
 * as soon as one is chosen. `kind` is that of the file it starts with; `round` suits a portrait.
 */
export function UploadField({ control, name, label, hint, pdfs, kind, round }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { send, progress } = useUpload();
  const [file, setFile] = useState(null);
  const upload = useMutation({
    mutationKey: UPLOADS,
    mutationFn: send,
    onSuccess(url, sent) {
      setFile(sent);
      field.onChange(url);
    },
  });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className="gap-3">
        {(round || Boolean(field.value)) && (
          <Preview {...{ file, kind, round, label }} url={field.value} />
        )}
        <FilePicker pdfs={pdfs} disabled={upload.isPending} onPicked={upload.mutate} />
        <TransferBar label={t('media.uploading')} progress={progress} />
        {upload.error && (
          <Note role="alert" tint="red" icon="alert-circle-outline" message={upload.error.message}>
            {!upload.error.refused && (
              <Button
                compact
                variant="secondary"
                label={t('common.retry')}
                onPress={() => upload.mutate(upload.variables)}
              />
            )}
          </Note>
        )}
      </View>
    </FieldFrame>
  );
}
