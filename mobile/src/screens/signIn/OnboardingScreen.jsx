import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SubmitButton } from '../../components/common/SubmitButton';
import { useIsUploading } from '../../hooks/useUpload';
import { AboutFields } from '../../components/profile/AboutFields';
import { RegionFields } from '../../components/profile/RegionFields';
import { useOnboarding } from '../../hooks/useOnboarding';
import { signOut } from '../../services/signOut';

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { form, create } = useOnboarding();
  const uploading = useIsUploading();
  return (
    <Screen
      back={false}
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
      footer={
        <SubmitButton
          form={form}
          label={t('onboarding.submit')}
          disabled={uploading}
          onSubmit={create}
        />
      }
    >
      <AboutFields control={form.control} />
      <RegionFields control={form.control} />
      <Button compact variant="link" label={t('common.signOut')} onPress={signOut} />
    </Screen>
  );
}
