import { messageInput, readMarkInput } from '#rules/inputs/chat';
import { recordId } from '#rules/inputs/fields';
import { markMessagesRead, sendMessage } from '../controllers/chat/messages.js';
import { unlessOutage } from '../database/outages.js';
import { describeFailure } from '../middleware/errors.js';
import { checkInput } from '../middleware/input.js';
import { spendCall } from '../middleware/rateLimits.js';

const EVENTS = {
  'message:send': {
    schema: messageInput.safeExtend({ conversationId: recordId }),
    run: async (actor, input) => ({ message: await sendMessage(actor, input) }),
  },
  'message:read': {
    schema: readMarkInput.extend({ conversationId: recordId }),
    run: (actor, input) => markMessagesRead(actor, input).then(() => ({})),
  },
};

async function answer(actor, { schema, run }, payload) {
  try {
    await spendCall(actor);
    const { conversationId, ...input } = checkInput(schema, payload, actor.t);
    return await unlessOutage(() => run(actor, { id: conversationId, ...input }));
  } catch (failure) {
    const { status, error } = describeFailure(failure, actor.t);
    return { error: { ...error, status } };
  }
}

/** Answers a socket's chat events. An ack holds the result, or `error` with its HTTP status. */
export function serveChat(socket) {
  for (const [name, event] of Object.entries(EVENTS)) {
    socket.on(name, async (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      const reply = await answer(socket.data.actor, event, args[0]);
      acknowledge?.(reply);
    });
  }
}
