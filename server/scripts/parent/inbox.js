import { randomUUID } from 'node:crypto';

import { CommandError } from '../cli/CommandError.js';
import { path } from '../cli/connection.js';
import { typedWord } from '../cli/typedValues.js';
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

// The API passes over an id that it does not know, which would hide a slip of the hand.
async function notificationIds(api, typed) {
  const { items } = await api.getAll('/notifications');
  const ids = typed.map((word) => {
    const found = items.find(({ id, seq }) => [id, String(seq)].includes(typedWord(word)));
    if (found) return found.id;
    throw new CommandError(`No notification has the seq or id "${word}".`, { code: 'not_found' });
  });
  return [...new Set(ids)];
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
    use: 'mark-read [seqs-or-ids...]',
    about: 'Mark these notifications as read, or all of them',
    run: async (api, options, typed) =>
      api.post(
        '/notifications/read',
        typed.length ? { ids: await notificationIds(api, typed) } : { all: true },
      ),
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
      if (!words.length && !photo) throw new CommandError('Give a text, a --photo or both.');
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
