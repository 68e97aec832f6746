import { typedInteger } from '@childcare/rules/inputs/fields';
import { qualificationInput } from '@childcare/rules/inputs/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { FormScreen } from '../../components/common/FormScreen';
import { Note } from '../../components/common/Note';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { StateCard } from '../../components/common/StateCard';
import { TextField } from '../../components/common/TextField';
import { UploadField } from '../../components/media/UploadField';
import { useInputForm } from '../../hooks/useInputForm';
import { useQualifications } from '../../hooks/useQualifications';

const schema = qualificationInput.extend({ year: typedInteger(qualificationInput.shape.year) });

function QualificationForm({ qualification = {}, onSave, children }) {
  const { t } = useTranslation();
  const {
    id,
    title = '',
    issuer = '',
    year = '',
    fileUrl = '',
    fileType,
    verification,
  } = qualification;
  const form = useInputForm(schema, { title, issuer, year: String(year), fileUrl });
  const { control } = form;
  return (
    <FormScreen
      title={t(id ? 'qualifications.edit' : 'qualifications.add')}
      form={form}
      onSave={(values) => onSave({ id, ...values })}
    >
      {verification === 'verified' && (
        <Note icon="information-outline" message={t('qualifications.reverify')} />
      )}
      <Card className="gap-4">
        <TextField control={control} name="title" label={t('qualifications.name')} />
        <TextField control={control} name="issuer" label={t('qualifications.issuer')} />
        <TextField
          ltr
          control={control}
          name="year"
          label={t('qualifications.year')}
          inputMode="numeric"
        />
        <UploadField
          pdfs
          control={control}
          name="fileUrl"
          kind={fileType}
          label={t('qualifications.certificate')}
          hint={t('qualifications.certificateHint')}
        />
      </Card>
      {children}
    </FormScreen>
  );
}

export default function QualificationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, save, removal } = useQualifications();
  const [removing, setRemoving] = useState(false);
  const id = route.params?.id;
  const qualification = query.data?.find((item) => item.id === id);

  if (!id) return <QualificationForm onSave={save} />;
  if (!qualification) {
    return (
      <Screen title={t('qualifications.edit')}>
        <QueryState query={query}>
          {() => <StateCard icon="magnify-close" message={t('common.gone')} />}
        </QueryState>
      </Screen>
    );
  }
  return (
    <QualificationForm qualification={qualification} onSave={save}>
      <Button
        variant="dangerSoft"
        icon="trash-can-outline"
        label={t('qualifications.remove')}
        onPress={() => setRemoving(true)}
      />
      <ConfirmSheet
        destructive
        visible={removing}
        title={t('qualifications.remove')}
        message={t('qualifications.removeMessage', { title: qualification.title })}
        confirmLabel={t('common.delete')}
        busy={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(id, { onSuccess: () => navigation.goBack() })}
        onClose={() => setRemoving(false)}
      />
    </QualificationForm>
  );
}
