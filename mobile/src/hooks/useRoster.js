import { useState } from 'react';

import { matching } from '../utils/matching';
import { useBookingList } from './useBookings';
import { itemsOf } from './usePagedQuery';

// Up to a screenful, looking is quicker than typing.
const SEARCH_FROM = 8;

const byEnd = (a, b) => Date.parse(a.end) - Date.parse(b.end);

const isNamed = ({ parent, children }, typed) => {
  const name = [parent.displayName, ...children.map((child) => child.name)].join(' ');
  return matching([{ id: '', name }], typed).length > 0;
};

/** A segment's loaded bookings, and those of them that a typed name leaves `shown`. */
export function useRoster(segment) {
  const query = useBookingList({ segment });
  const [typed, setTyped] = useState('');
  const loaded = itemsOf(query.data);
  // Whoever is picked up next comes first.
  const all = segment === 'active' ? [...loaded].sort(byEnd) : loaded;
  const searching = typed.trim() !== '';
  return {
    segment,
    query,
    all,
    shown: searching ? all.filter((booking) => isNamed(booking, typed)) : all,
    searching,
    searchable: typed !== '' || all.length >= SEARCH_FROM,
    typed,
    setTyped,
  };
}
