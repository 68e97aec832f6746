import { View } from 'react-native';

import { IconChip } from '../common/IconChip';
import { Text } from '../common/Text';

/** Children, such as a button, sit at the far end. */
export function BankAccountLines({ account, children }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconChip icon="bank-outline" tint="navy" />
      <View className="flex-1">
        <Text variant="strong">{account.bankName}</Text>
        <Text ltr>{account.ibanMasked}</Text>
        <Text variant="small" color="muted">
          {account.holderName}
        </Text>
      </View>
      {children}
    </View>
  );
}
