import * as z from 'zod';

import { messageInput, readMarkInput } from '#rules/inputs/chat';
import { listConversations, readConversation } from '../controllers/chat/conversations.js';
import {
  listMessages,
  markMessagesRead,
  readOwnMessage,
  sendMessage,
} from '../controllers/chat/messages.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { ATTACHING } from './refusals.js';
import { count, fileUrl, flag, id, moment, named, pageOf, person, text } from './replies/common.js';

const MEMBERS = ['provider', 'parent'];

const preview = {
  id,
  seq: count.meta({ description: 'Its place in the conversation, from 1' }),
  senderRole: z.enum(MEMBERS),
  text,
  imageUrl: fileUrl.nullable(),
  createdAt: moment,
};

const messageReply = named('Message', {
  ...preview,
  conversationId: id,
  senderId: id,
  clientId: text,
  imageRatio: z.number().nullable().meta({ description: 'Width divided by height' }),
  read: flag.meta({ description: 'Whether its recipient has read it' }),
});

const conversationReply = named('Conversation', {
  id,
  providerId: id,
  parentId: id,
  parent: person,
  provider: person.optional().meta({ description: 'For a parent' }),
  lastMessage: z.object(preview).nullable(),
  unreadCount: count,
  readOnly: flag,
  readOnlyAt: moment,
  activeAt: moment,
});

export const chatRoutes = forRoles(MEMBERS, [
  {
    on: 'GET /conversations',
    summary: 'List conversations, the most recently active first',
    query: pageQuery,
    reply: pageOf(conversationReply),
    run: listConversations,
  },
  {
    on: 'GET /conversations/:id',
    summary: 'Read a conversation',
    reply: conversationReply,
    run: readConversation,
  },
  {
    on: 'GET /conversations/:id/messages',
    summary: 'List messages, newest first',
    query: pageQuery,
    reply: pageOf(messageReply),
    run: listMessages,
  },
  {
    on: 'POST /conversations/:id/messages',
    summary: 'Send text, a photo or both. A repeated clientId gets the first message again',
    body: messageInput,
    reply: messageReply,
    status: 201,
    refuses: { 409: ['chat_read_only'], 422: ATTACHING },
    run: sendMessage,
    reread: readOwnMessage,
  },
  {
    on: 'POST /conversations/:id/read',
    summary: 'Mark the messages up to one as read',
    body: readMarkInput,
    run: markMessagesRead,
  },
]);
