import { MAX_COUNT } from '@childcare/rules/limits';

import { readFileBytes } from './files';
import { http } from './http';
import { postOnce } from './postOnce';

const pathOf = (id) => `/bookings/${encodeURIComponent(id)}`;

// A page holds a full centre's slot, so that one "Select all" reaches everyone in it.
export const readBookings = (filter, cursor) =>
  http.get('/bookings', { params: { ...filter, cursor, limit: MAX_COUNT.capacity } });

export const readBooking = (id) => http.get(pathOf(id));

export const readCalendarFile = (id) => readFileBytes(`${pathOf(id)}/calendar.ics`);

export const readTimeline = (date, days) => http.get('/timeline', { params: { date, days } });

export const actOnBooking = (id, action, reason) => postOnce(`${pathOf(id)}/${action}`, reason);

export const actOnBookings = (ids, action, reason) =>
  postOnce(`/bookings/${action}`, { ids, ...reason });

export const openHoursFor = (id) => postOnce(`${pathOf(id)}/open-hours`);
