import { typedInteger } from '@childcare/rules/inputs/fields';
import { newProfileInput, profileChangesInput } from '@childcare/rules/inputs/profile';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/common/FormScreen';
import { TextField } from '../../components/common/TextField';
import { AboutFields } from '../../components/profile/AboutFields';
import { RegionFields } from '../../components/profile/RegionFields';
import { useInputForm } from '../../hooks/useInputForm';
import { useProfile } from '../../hooks/useProfile';
import { useProfileChanges } from '../../hooks/useProfileChanges';

const schema = newProfileInput.extend({
  yearsExperience: typedInteger(profileChangesInput.shape.yearsExperience.unwrap()),
});

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const { save } = useProfileChanges();
  const form = useInputForm(schema, {
    ...profile,
    yearsExperience: String(profile.yearsExperience),
  });

  return (
    <FormScreen title={t('profile.edit')} form={form} onSave={save}>
      <AboutFields control={form.control} stored={profile}>
        <TextField
          ltr
          control={form.control}
          name="yearsExperience"
          label={t('profile.yearsExperience')}
          inputMode="numeric"
        />
      </AboutFields>
      <RegionFields control={form.control} currencyLocked={profile.currencyLocked} />
    </FormScreen>
  );
}
