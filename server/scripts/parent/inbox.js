import { randomUUID } from 'node:crypto';

import { CommandError } from '../cli/CommandError.js';
import { path } from '../cli/connection.js';
import { uploadIfGiven } from '../cli/upload.js';
import { cardOf, joined, providerName, tableOf, timeOf } from '../cli/views.js';

const MESSAGE_COLUMNS = {
  Sent: timeOf('createdAt'),
  From: 'senderRole',
  Message: ({ text, imageUrl }) => joined(text, imageUrl),
};

async function conversationId(api, id) {
  const { items } = await api.getAll('/conversations');
  const found = items.find((each) => [each.id, each.providerId].includes(id));
  if (found) return found.id;
  throw new CommandError('No such conversation. One opens with your first request to a provider.', {
    code: 'not_found',
  });
}

export const inboxCommands = [
  {
    use: 'notifications',
    about: 'List your notifications, newest first',
    takes: { '--after <seq>': 'only later ones, oldest first' },
    paged: true,
    run: (api, { after, ...paging }) => api.list('/notifications', paging, { after }),
    show: tableOf({
      Seq: 'seq',
      Id: 'id',
      When: timeOf('createdAt'),
      Read: 'read',
      Notification: ({ title, body }) => `${title}\n${body}`,
    }),
  },
  {
    use: 'mark-read [ids...]',
    about: 'Mark these notifications as read, or all of them',
    run: (api, options, ids) =>
      api.post('/notifications/read', ids.length ? { ids } : { all: true }),
    show: () => 'Marked as read.',
  },
  {
    use: 'chats',
    about: 'List your conversations',
    paged: true,
    run: (api, paging) => api.list('/conversations', paging),
    show: tableOf({
      Provider: 'providerId',
      Name: providerName,
      Unread: 'unreadCount',
      'Read-only': 'readOnly',
      'Last message': ({ lastMessage }) => lastMessage?.text,
    }),
  },
  {
    use: 'chat <provider-id>',
    about: 'Show a conversation, newest first, and mark it as read',
    paged: true,
    async run(api, paging, typedId) {
      const id = await conversationId(api, typedId);
      const page = await api.list(path`/conversations/${id}/messages`, paging);
      const upToId = page.items[0]?.id;
      if (upToId) await api.post(path`/conversations/${id}/read`, { upToId });
      return page;
    },
    show: tableOf(MESSAGE_COLUMNS, 'No messages yet: write one with send.'),
  },
  {
    use: 'send <provider-id> [text...]',
    about: 'Send a message',
    takes: { '--photo <file>': 'a photo to attach' },
    async run(api, { photo }, typedId, words) {
      const id = await conversationId(api, typedId);
      return api.post(path`/conversations/${id}/messages`, {
        clientId: randomUUID(),
        text: words.join(' ') || undefined,
        imageUrl: await uploadIfGiven(api, photo),
      });
    },
    show: cardOf(MESSAGE_COLUMNS),
  },
  {
    use: 'stories',
    about: 'List the stories shared with you',
    paged: true,
    run: (api, paging) => api.list('/parent/stories', paging),
    show: tableOf({
      Story: 'id',
      From: providerName,
      Viewed: 'viewed',
      Posted: timeOf('createdAt'),
      Caption: 'caption',
      File: 'mediaUrl',
    }),
  },
  {
    use: 'view-story <story-id>',
    about: 'Tell the provider that you saw a story',
    run: (api, options, id) => api.post(path`/parent/stories/${id}/view`),
    show: () => 'Counted as viewed.',
  },
];
