import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useFromClock } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { endsAfter } from '../../utils/bookings';
import { fitTogether } from '../../utils/severalBookings';
import { Button } from '../common/Button';
import { Note } from '../common/Note';
import { Cautions, CrowdingNote } from './Cautions';
import { NamedBookings } from './NamedBookings';
import { QuestionSheet } from './QuestionSheet';
import { ReasonSheet } from './ReasonSheet';
import { ResultsSheet } from './ResultsSheet';

const SLOT_TAKEN = { reasonCode: 'fully_booked' };

function CautionsSheet({ step, actions }) {
  const { t } = useTranslation();
  const { acceptance } = step.bookings[0];
  return (
    <QuestionSheet
      actions={actions}
      title={t('bookings.ask.accept', { count: 1 })}
      confirmLabel={t('bookings.action.accept')}
      disabled={!acceptance?.ok}
    >
      <NamedBookings bookings={step.bookings} />
      <Cautions acceptance={acceptance} />
      {acceptance?.ok === false && <Note role="alert" tint="red" title={acceptance.message} />}
    </QuestionSheet>
  );
}

function EarlySheet({ step, actions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const end = useFromClock((now) => format.dayTime(step.bookings[0].end, now));
  return (
    <QuestionSheet
      actions={actions}
      title={t('bookings.earlyTitle')}
      message={t('bookings.early', { end })}
      confirmLabel={t('bookings.action.complete')}
    >
      <NamedBookings bookings={step.bookings} />
    </QuestionSheet>
  );
}

/** Warns of more children than places, and offers to keep only the requests that have room. */
function Crowding({ requests, onNarrow }) {
  const { t } = useTranslation();
  const { capacity } = useProfile().data;
  const { mostChildren } = fitTogether(requests, {});
  if (mostChildren <= capacity) return null;
  const within = fitTogether(requests, { bookings: capacity, children: capacity }).requests;
  return (
    <CrowdingNote childCount={mostChildren}>
      {within.length > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('bookings.caution.narrow', { number: within.length })}
          onPress={() => onNarrow(within)}
        />
      )}
    </CrowdingNote>
  );
}

function ManySheet({ step: { action, bookings }, actions }) {
  const { t } = useTranslation();
  const unfinished = useFromClock((now) => bookings.filter((one) => endsAfter(one, now)).length);
  return (
    <QuestionSheet
      actions={actions}
      title={t(`bookings.ask.${action}`, { count: bookings.length })}
      confirmLabel={t(`bookings.action.${action}`)}
    >
      {action === 'accept' && <Crowding requests={bookings} onNarrow={actions.narrow} />}
      {action === 'complete' && unfinished > 0 && (
        <Note
          icon="clock-alert-outline"
          message={t('bookings.someEarly', { number: unfinished })}
        />
      )}
      <NamedBookings bookings={bookings} />
    </QuestionSheet>
  );
}

function BlockedSheet({ step: { bookings, doneCount }, actions }) {
  const { t } = useTranslation();
  const count = bookings.length;
  return (
    <QuestionSheet
      destructive
      actions={actions}
      reason={SLOT_TAKEN}
      title={t('bookings.done.accept', { count: doneCount })}
      message={t('bookings.blocked', { count, reason: t(`reasons.${SLOT_TAKEN.reasonCode}`) })}
      confirmLabel={t('bookings.confirm.reject', { count })}
    >
      <NamedBookings bookings={bookings} />
    </QuestionSheet>
  );
}

const SHEETS = {
  reason: ReasonSheet,
  cautions: CautionsSheet,
  early: EarlySheet,
  many: ManySheet,
  blocked: BlockedSheet,
  results: ResultsSheet,
};

/** The open step of `useBookingActions`. */
export function ActionSheets({ actions }) {
  const { step } = actions;
  if (!step) return null;
  const StepSheet = SHEETS[step.sheet];
  return <StepSheet step={step} actions={actions} />;
}
