import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { StateCard } from '../../components/common/StateCard';
import { BaseRateCard } from '../../components/services/BaseRateCard';
import { ServiceRow } from '../../components/services/ServiceRow';
import { ServiceSheet } from '../../components/services/ServiceSheet';
import { useProfile } from '../../hooks/useProfile';
import { useProfileChanges } from '../../hooks/useProfileChanges';
import { useServices } from '../../hooks/useServices';

export default function ServicesScreen() {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const profileChanges = useProfileChanges();
  const { query, save, removal, changing, setActive, move } = useServices();
  const [edited, setEdited] = useState(null);
  const [doomed, setDoomed] = useState(null);

  const add = {
    label: t('services.add'),
    icon: 'plus',
    variant: 'secondary',
    onPress: () => setEdited({}),
  };
  function closeRemoval() {
    setDoomed(null);
    removal.reset();
  }

  const rows = (services) => (
    <>
      {services.map((service, index) => (
        <ServiceRow
          key={service.id}
          service={service}
          busy={changing}
          onActive={(active) => setActive(service.id, active)}
          onUp={index > 0 && (() => move(index, index - 1))}
          onDown={index < services.length - 1 && (() => move(index, index + 1))}
          onEdit={() => setEdited(service)}
          onRemove={() => setDoomed(service)}
        />
      ))}
      <Button {...add} />
    </>
  );

  return (
    <Screen title={t('services.title')} subtitle={t('services.subtitle')} onRefresh={query.refetch}>
      <BaseRateCard profile={profile} onSave={profileChanges.save} />
      <SectionTitle title={t('services.addOns')} />
      <QueryState warnIfOld query={query}>
        {(services) =>
          services.length > 0 ? (
            rows(services)
          ) : (
            <StateCard icon="tag-plus-outline" message={t('services.empty')} action={add} />
          )
        }
      </QueryState>
      {edited && <ServiceSheet service={edited} onSave={save} onClose={() => setEdited(null)} />}
      {doomed && (
        <ConfirmSheet
          destructive
          title={t('services.remove')}
          message={t('services.removeMessage', { name: doomed.name })}
          confirmLabel={t('common.delete')}
          busy={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate(doomed.id, { onSuccess: closeRemoval })}
          onClose={closeRemoval}
        />
      )}
    </Screen>
  );
}
