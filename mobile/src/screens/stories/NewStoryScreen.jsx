import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from '../../components/common/LeaveGuard';
import { Note } from '../../components/common/Note';
import { OfflineHint } from '../../components/common/OfflineHint';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { TextField } from '../../components/common/TextField';
import { TransferBar } from '../../components/media/TransferBar';
import { AudienceFields, StoryFileField } from '../../components/stories/StoryFields';
import { useNewStory } from '../../hooks/useNewStory';
import { useIsUploading } from '../../hooks/useUpload';
import { haptics } from '../../services/haptics';
import { useOnline } from '../../stores/connection';
import { showToast } from '../../stores/toast';

export default function NewStoryScreen({ navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { form, audience, publish, progress } = useNewStory();
  const preparing = useIsUploading();
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const nobody = audience.data?.length === 0;

  async function post(draft) {
    await publish(draft);
    haptics.success();
    showToast(t('stories.posted'));
    form.reset();
    // The person may have left during the upload, and going back would then close something else.
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <OfflineHint />
      <TransferBar label={t('media.uploading')} progress={progress} />
      <SubmitButton
        form={form}
        label={t(errors.root?.server ? 'common.retry' : 'stories.post')}
        disabled={!online || preparing || !audience.data?.length}
        onSubmit={post}
      />
    </>
  );

  return (
    <Screen title={t('stories.new')} subtitle={t('stories.newHint')} footer={footer}>
      {nobody && (
        <Note
          icon="account-off-outline"
          title={t('stories.nobody')}
          message={t('stories.nobodyWhy')}
        />
      )}
      <StoryFileField control={control} disabled={isSubmitting} />
      <QueryState query={audience}>
        {(bookings) => !nobody && <AudienceFields control={control} bookings={bookings} />}
      </QueryState>
      <TextField multiline control={control} name="caption" label={t('stories.caption')} />
      <LeaveGuard when={isDirty} />
    </Screen>
  );
}
