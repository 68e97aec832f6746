import { useTranslation } from 'react-i18next';

import { ACTION_LOOKS } from '../../config/bookingLooks';
import { useFromClock } from '../../hooks/useNow';
import { useOnline } from '../../stores/connection';
import { canTake } from '../../utils/bookings';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function TransitionButton({ action, bookings, actions, compact }) {
  const { t } = useTranslation();
  const online = useOnline();
  const allowed = useFromClock((now) => bookings.some((booking) => canTake(booking, action, now)));
  const pending = bookings.map(({ id }) => actions.pendingOn(id)).find(Boolean);
  return (
    <Button
      {...ACTION_LOOKS[action]}
      compact={compact}
      label={t(`bookings.action.${action}`)}
      busy={pending === action}
      disabled={!online || !allowed || (Boolean(pending) && pending !== action)}
      onPress={() => actions.begin(action, bookings)}
    />
  );
}

/** Equal buttons for the `offered` actions on `bookings`. Until `settled` they take no taps. */
export function ActionButtons({ offered, settled = true, ...button }) {
  return (
    <ButtonRow pointerEvents={settled ? 'auto' : 'none'}>
      {Object.keys(ACTION_LOOKS)
        .filter((action) => offered.includes(action))
        .map((action) => (
          <TransitionButton key={action} action={action} {...button} />
        ))}
    </ButtonRow>
  );
}
