import { http } from './http';
import { postOnce } from './postOnce';
import { refetcherOf } from './refetchChanged';

/** Brings the list and the bell up to date. */
export const refreshInbox = refetcherOf('notifications', 'home');

export const readNotifications = (params) => http.get('/notifications', { params });

/** `which` is `{ids}`, `{refId}` or `{all: true}`. */
export const sendRead = (which) => http.post('/notifications/read', which);

export const sendSeen = (upToSeq) => http.post('/notifications/seen', { upToSeq });

export const readReminders = () => http.get('/notifications/reminders');

export const readAlertSettings = () => http.get('/notifications/settings');

export const saveAlertSettings = (changes) => http.patch('/notifications/settings', changes);

export const requestTestAlert = () => postOnce('/notifications/test');
