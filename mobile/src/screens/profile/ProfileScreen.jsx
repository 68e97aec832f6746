import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ErrorNote } from '../../components/common/ErrorNote';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { StateCard } from '../../components/common/StateCard';
import { MissingSheet } from '../../components/profile/MissingSheet';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { QualificationCard } from '../../components/profile/QualificationCard';
import { ReviewStatus } from '../../components/profile/ReviewStatus';
import { useProfile } from '../../hooks/useProfile';
import { useProfileChanges } from '../../hooks/useProfileChanges';
import { useQualifications } from '../../hooks/useQualifications';
import { showToast } from '../../stores/toast';

function Qualifications({ items, onOpen }) {
  const { t } = useTranslation();
  const add = {
    label: t('qualifications.add'),
    icon: 'plus',
    variant: 'secondary',
    onPress: onOpen,
  };
  if (items.length === 0)
    return (
      <StateCard icon="certificate-outline" message={t('qualifications.empty')} action={add} />
    );
  return (
    <>
      {items.map((item) => (
        <QualificationCard
          key={item.id}
          qualification={item}
          onEdit={() => onOpen({ id: item.id })}
        />
      ))}
      <Button {...add} />
    </>
  );
}

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: profile, refetch } = useProfile();
  const { query: qualifications } = useQualifications();
  const { submission } = useProfileChanges();
  const incomplete = submission.error?.code === 'profile_incomplete';

  const submit = () =>
    submission.mutate(undefined, { onSuccess: () => showToast(t('profile.submitted')) });
  function fix(screen) {
    submission.reset();
    navigation.navigate(screen);
  }

  const footer = profile.status === 'draft' && (
    <>
      {!incomplete && <ErrorNote error={submission.error} />}
      <Button label={t('profile.submit')} busy={submission.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.subtitle')}
      footer={footer}
      onRefresh={() => Promise.all([refetch(), qualifications.refetch()])}
    >
      <ReviewStatus profile={profile} />
      <ProfileCard profile={profile} onEdit={() => navigation.navigate('EditProfile')} />
      <SectionTitle title={t('qualifications.title')} />
      <QueryState warnIfOld query={qualifications}>
        {(items) => (
          <Qualifications
            items={items}
            onOpen={(params) => navigation.navigate('Qualification', params)}
          />
        )}
      </QueryState>
      {incomplete && (
        <MissingSheet missing={submission.error.fields} onFix={fix} onClose={submission.reset} />
      )}
    </Screen>
  );
}
