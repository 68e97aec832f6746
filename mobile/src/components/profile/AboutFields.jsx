import { PROVIDER_TYPES } from '@childcare/rules/inputs/profile';
import { MIN_BIO_LENGTH } from '@childcare/rules/limits';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { ChoiceField } from '../common/ChoiceField';
import { Note } from '../common/Note';
import { TextField } from '../common/TextField';
import { UploadField } from '../media/UploadField';

const SPOKEN = ['ar', 'en', 'fr', 'ur', 'hi', 'fil', 'id', 'tr', 'es'];

function BioField({ control }) {
  const { t } = useTranslation();
  const { length } = [...useWatch({ control, name: 'bio' }).trim()];
  return (
    <TextField
      multiline
      control={control}
      name="bio"
      label={t('provider.bio')}
      hint={t('provider.bioHint', { minimum: MIN_BIO_LENGTH, length })}
    />
  );
}

/** Who the provider is. `stored` is the profile being edited, and children are further fields. */
export function AboutFields({ control, stored, children }) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const needsReview =
    stored?.status === 'approved' && stored.type !== 'centre' && type === 'centre';
  const types = PROVIDER_TYPES.map((value) => ({ value, label: t(`provider.types.${value}`) }));
  const languages = SPOKEN.map((value) => ({ value, label: t(`provider.spoken.${value}`) }));
  return (
    <Card className="gap-4">
      <UploadField round control={control} name="photoUrl" label={t('profile.photo')} />
      <ChoiceField
        control={control}
        name="type"
        layout="fill"
        label={t('provider.type')}
        options={types}
      />
      {needsReview && (
        <Note role="alert" icon="information-outline" message={t('provider.centreReviewed')} />
      )}
      <TextField
        control={control}
        name="displayName"
        label={t('provider.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField control={control} name="city" label={t('provider.city')} autoCapitalize="words" />
      <BioField control={control} />
      {children}
      <ChoiceField
        multiple
        control={control}
        name="languages"
        label={t('provider.languages')}
        options={languages}
      />
    </Card>
  );
}
