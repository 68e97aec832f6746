import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { BankAccountLines } from './BankAccountLines';

export function BankAccountChoice({ control, accounts }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'bankAccountId' });
  return (
    <FieldFrame label={t('settlement.to')} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t('settlement.to')} className="gap-2">
        {accounts.map((account) => {
          const chosen = account.id === field.value;
          return (
            <Card
              key={account.id}
              role="radio"
              aria-checked={chosen}
              fill={chosen ? 'unread' : 'plain'}
              padding="row"
              onPress={() => field.onChange(account.id)}
            >
              <BankAccountLines account={account}>
                <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} />
              </BankAccountLines>
            </Card>
          );
        })}
      </View>
    </FieldFrame>
  );
}
