import { http } from './http';

export const readAvailability = () => http.get('/availability');

/** Saves `edit(hours)` of the newest hours, so that it undoes nothing done on another phone. */
export async function editAvailability(edit) {
  const hours = await readAvailability();
  return http.put('/availability', { rules: hours.rules, ...edit(hours) });
}

export const pauseRequests = (paused) => http.patch('/profile', { paused });
