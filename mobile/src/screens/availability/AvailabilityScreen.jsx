import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CapacitySheet } from '../../components/availability/CapacitySheet';
import { DatesSheet } from '../../components/availability/DatesSheet';
import { ExceptionList } from '../../components/availability/ExceptionList';
import { MisfitsNote } from '../../components/availability/MisfitsNote';
import { PauseCard } from '../../components/availability/PauseCard';
import { WeekCard } from '../../components/availability/WeekCard';
import { WeekdaySheet } from '../../components/availability/WeekdaySheet';
import { Button } from '../../components/common/Button';
import { MenuRow } from '../../components/common/MenuRow';
import { Note } from '../../components/common/Note';
import { Pill } from '../../components/common/Pill';
import { QueryState } from '../../components/common/QueryState';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Sheet } from '../../components/common/Sheet';
import { useAvailability } from '../../hooks/useAvailability';
import { useProfile } from '../../hooks/useProfile';
import { nameIn, useRegions } from '../../hooks/useRegions';

function MisfitsSheet({ hours, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('availability.savedWithMisfits')}
      footer={<Button variant="navy" label={t('bookings.finish')} onPress={onClose} />}
      onClose={onClose}
    >
      <MisfitsNote misfits={hours.misfits} />
    </Sheet>
  );
}

function Hours({ hours }) {
  const { t } = useTranslation();
  const { type, weekStartsOn } = useProfile().data;
  const [editing, setEditing] = useState(null);

  function edit(Editor, subject) {
    const isNew = ({ id }) => !hours.misfits.some((known) => known.id === id);
    const onSaved = ({ misfits }) => setEditing(misfits.some(isNew) && { Editor: MisfitsSheet });
    setEditing({ Editor, props: { ...subject, onSaved } });
  }

  return (
    <>
      <MisfitsNote linked misfits={hours.misfits} />
      {type === 'centre' && (
        <MenuRow
          icon="account-group-outline"
          fill={hours.capacity === 1 ? 'amber' : 'plain'}
          label={t('availability.capacity')}
          detail={t(
            hours.capacity === 1 ? 'availability.raiseCapacity' : 'availability.capacityLabel',
          )}
          onPress={() => edit(CapacitySheet)}
        >
          <Pill label={String(hours.capacity)} />
        </MenuRow>
      )}
      <PauseCard paused={hours.paused} />
      <SectionTitle title={t('availability.weekly')} />
      {hours.rules.length === 0 && <Note icon="gesture-tap" message={t('availability.noHours')} />}
      <WeekCard
        rules={hours.rules}
        weekStartsOn={weekStartsOn}
        onEdit={(weekday) => edit(WeekdaySheet, { weekday, weekStartsOn })}
      />
      {type !== 'centre' && (
        <Note tint="grey" icon="account-outline" message={t('availability.oneAtATime')} />
      )}
      <SectionTitle title={t('availability.exceptions')} />
      <ExceptionList hours={hours} onEdit={(span) => edit(DatesSheet, { span })} />
      {editing && (
        <editing.Editor hours={hours} onClose={() => setEditing(null)} {...editing.props} />
      )}
    </>
  );
}

export default function AvailabilityScreen() {
  const { t } = useTranslation();
  const query = useAvailability();
  const { timeZone } = useProfile().data;
  const zones = useRegions('timeZones');
  return (
    <Screen
      title={t('availability.title')}
      subtitle={t('availability.zone', { place: nameIn(zones, timeZone) })}
      onRefresh={query.refetch}
    >
      <QueryState warnIfOld query={query}>
        {(hours) => <Hours hours={hours} />}
      </QueryState>
    </Screen>
  );
}
