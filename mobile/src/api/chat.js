import { http } from './http';

const MESSAGES_PER_PAGE = 30;

const pathOf = (id) => `/conversations/${encodeURIComponent(id)}`;

export const listConversations = (cursor) => http.get('/conversations', { params: { cursor } });

export const readConversation = (id) => http.get(pathOf(id));

export const listMessages = (id, cursor) =>
  http.get(`${pathOf(id)}/messages`, { params: { cursor, limit: MESSAGES_PER_PAGE } });
