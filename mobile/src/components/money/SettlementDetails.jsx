import { isOpenSettlement } from '@childcare/rules/ledger';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SETTLEMENT_LOOKS } from '../../config/moneyLooks';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { IconChip } from '../common/IconChip';
import { Note } from '../common/Note';
import { Pill } from '../common/Pill';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';
import { BankAccountLines } from './BankAccountLines';
import { Hero } from './Hero';

const ROAD = ['requested', 'processing', 'paid'];

function Steps({ settlement }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { statusHistory } = settlement;
  const ahead = isOpenSettlement(settlement) ? ROAD.slice(statusHistory.length) : [];
  const steps = [...statusHistory, ...ahead.map((status) => ({ status }))];
  return (
    <Card role="list" aria-label={t('settlement.steps')} padding="tight">
      {steps.map(({ status, at }, index) => (
        <View key={status} role="listitem">
          {index > 0 && <View className="ms-[19px] h-4 w-0.5 bg-line" />}
          <View className="flex-row items-center gap-3">
            <IconChip
              always
              {...SETTLEMENT_LOOKS[status]}
              {...(!at && { tint: 'grey' })}
              size={40}
            />
            <View className="flex-1">
              <Text variant="strong" color={at ? 'ink' : 'muted'}>
                {t(`settlement.status.${status}`)}
              </Text>
              <Text variant="small" color="muted">
                {at ? format.moment(at) : t('settlement.notYet')}
              </Text>
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function SettlementDetails({ settlement }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { amount, status, reference, note, bankAccount } = settlement;
  const look = SETTLEMENT_LOOKS[status];
  return (
    <>
      <Hero label={t('settlement.amount')} amount={money(amount)}>
        <Pill label={t(`settlement.status.${status}`)} className="self-start" {...look} />
        <Text variant="small" color="on-navy">
          {t(`settlement.meaning.${status}`)}
        </Text>
      </Hero>
      {note && <Note tint={look.tint} title={t('settlement.note')} message={note} />}
      {reference && (
        <Note tint={look.tint} title={t('settlement.reference')}>
          <Text selectable ltr variant="lead">
            {reference}
          </Text>
        </Note>
      )}
      <SectionTitle title={t('settlement.steps')} />
      <Steps settlement={settlement} />
      <SectionTitle title={t('settlement.to')} />
      <Card padding="row">
        <BankAccountLines account={bankAccount} />
      </Card>
    </>
  );
}
