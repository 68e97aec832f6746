import { View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconChip } from './IconChip';
import { Text } from './Text';

/** A row that opens something. Children, such as a pill, sit before the chevron. */
export function MenuRow({ icon, tint, label, detail, children, ...props }) {
  return (
    <Card padding="row" className="flex-row items-center gap-3" {...props}>
      <IconChip icon={icon} tint={tint} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}
