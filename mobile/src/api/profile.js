import { http } from './http';
import { postOnce } from './postOnce';

/** Null until onboarding is done. */
export const readProfile = () =>
  http.get('/profile').catch((error) => {
    if (error.status === 404) return null;
    throw error;
  });

export const createProfile = (profile) => postOnce('/profile', profile);

export const changeProfile = (changes) => http.patch('/profile', changes);

export const submitProfile = () => postOnce('/profile/submit');

export const readRegions = () => http.get('/regions');

export const readDeletionOutlook = () => http.get('/profile/deletion');

export const deleteAccount = () => http.delete('/profile');
