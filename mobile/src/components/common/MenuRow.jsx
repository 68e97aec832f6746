import { Card } from './Card';
import { Icon } from './Icon';
import { IconChip } from './IconChip';
import { RowText } from './RowText';

/** A row that opens something. Children, such as a pill, sit before the chevron. */
export function MenuRow({ icon, tint, label, detail, children, ...props }) {
  return (
    <Card padding="row" className="flex-row items-center gap-3" {...props}>
      <IconChip icon={icon} tint={tint} />
      <RowText label={label} detail={detail} />
      {children}
      <Icon name="chevron-right" color="muted" />
    </Card>
  );
}
