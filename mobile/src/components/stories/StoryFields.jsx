import { MAX_VIDEO_SECONDS } from '@childcare/rules/media';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { holdsWords } from '../../utils/matching';
import { ChoiceField } from '../common/ChoiceField';
import { FieldFrame } from '../common/FieldFrame';
import { SearchBox } from '../common/SearchBox';
import { FilePicker } from '../media/FilePicker';
import { Picture } from '../media/Picture';
import { VideoPlayer } from './VideoPlayer';

const MOST_WITHOUT_SEARCH = 6;

export function StoryFileField({ control, disabled }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'file' });
  const file = field.value;
  return (
    <FieldFrame
      label={t('stories.file')}
      hint={t('stories.fileHint', { limit: MAX_VIDEO_SECONDS })}
      error={fieldState.error?.message}
    >
      {file?.kind === 'video' ? (
        <View className="mb-1 h-52 overflow-hidden rounded-control bg-black">
          <VideoPlayer paused uri={file.uri} />
        </View>
      ) : (
        <Picture
          uri={file?.uri}
          label={t('media.photo')}
          fit="contain"
          className="mb-1 h-52 rounded-control bg-navy-tint"
        />
      )}
      <FilePicker videos disabled={disabled} onPicked={field.onChange} />
    </FieldFrame>
  );
}

/** A search narrows a long list, but never hides a booking that the story will go to. */
function BookingChoice({ control, bookings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const chosen = useWatch({ control, name: 'bookingIds' });
  const options = bookings
    .filter(({ id, parentName }) => chosen.includes(id) || holdsWords(parentName, typed))
    .map(({ id, parentName, start, end }) => ({
      value: id,
      label: t('stories.booking', { name: parentName, hours: format.timeRange(start, end) }),
    }));
  return (
    <>
      {bookings.length > MOST_WITHOUT_SEARCH && (
        <SearchBox label={t('common.search')} value={typed} onChange={setTyped} />
      )}
      <ChoiceField
        multiple
        control={control}
        name="bookingIds"
        label={t('stories.todaysBookings')}
        options={options}
      />
    </>
  );
}

export function AudienceFields({ control, bookings }) {
  const { t } = useTranslation();
  const toAll = useWatch({ control, name: 'toAll' });
  const parents = new Set(bookings.map(({ parentId }) => parentId)).size;
  return (
    <>
      <ChoiceField
        control={control}
        name="toAll"
        label={t('stories.audience')}
        options={[
          { value: true, label: t('stories.everyone', { number: parents }) },
          { value: false, label: t('stories.chosen') },
        ]}
      />
      {!toAll && <BookingChoice control={control} bookings={bookings} />}
    </>
  );
}
