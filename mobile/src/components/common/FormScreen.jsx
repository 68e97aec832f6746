import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../stores/toast';
import { useIsUploading } from '../../hooks/useUpload';
import { LeaveGuard } from './LeaveGuard';
import { Screen } from './Screen';
import { SubmitButton } from './SubmitButton';

/** A screen that is one form: Save is pinned and goes back, and leaving unsaved asks first. */
export function FormScreen({ form, onSave, children, ...screen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploading = useIsUploading();
  const { isDirty } = useFormState({ control: form.control });

  async function save(values) {
    await onSave(values);
    form.reset(form.getValues());
    showToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <Screen
      {...screen}
      footer={
        <SubmitButton form={form} label={t('common.save')} disabled={uploading} onSubmit={save} />
      }
    >
      {children}
      <LeaveGuard when={isDirty || uploading} />
    </Screen>
  );
}
