import { useState } from 'react';

import { haptics } from '../services/haptics';
import { useBackButton } from './useBackButton';

/** Picking several of `bookings`. One that leaves the list leaves the selection. */
export function useSelection(bookings) {
  const [ids, setIds] = useState(null);
  if (ids && bookings.length === 0) setIds(null);
  useBackButton(ids !== null, () => setIds(null));
  const has = (id) => ids?.includes(id) ?? false;
  return {
    active: ids !== null,
    chosen: bookings.filter(({ id }) => has(id)),
    has,
    choose: (wanted) => setIds(wanted.map(({ id }) => id)),
    toggle(id) {
      haptics.select();
      setIds(has(id) ? ids.filter((other) => other !== id) : [...ids, id]);
    },
    end: () => setIds(null),
  };
}
