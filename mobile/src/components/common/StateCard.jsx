import { Button } from './Button';
import { Card } from './Card';
import { IconChip } from './IconChip';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** Stands where content would be. `action` is `{label, onPress}`. */
export function StateCard({ icon, message, action, loading, failed }) {
  return (
    <Card fill={failed ? 'red' : 'plain'} className="items-center gap-3 sm:py-12">
      {loading ? (
        <Spinner size="large" />
      ) : (
        <IconChip always icon={icon} size={56} tint={failed ? 'red' : 'orange'} />
      )}
      <Text role={failed ? 'alert' : undefined} color={failed ? 'red' : 'muted'} align="center">
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant={failed ? 'secondary' : 'primary'}
          className="min-w-32"
          {...action}
        />
      )}
    </Card>
  );
}
