import { Story } from '../../models/Story.js';
import { detachMedia } from '../media/attachments.js';
import { sweepProviders } from '../support/sweeps.js';
import { archiveStartAt } from './stories.js';

const droppedAt = (now) => ({ expiresAt: { $lte: archiveStartAt(now) } });

/** Removes a provider's stories, or those that match `only`, and lets go of their files. */
export async function removeStoriesOf(unit, providerId, only) {
  const filter = { providerId, ...only };
  for (const story of await Story.find(filter, 'mediaUrl').session(unit.session).lean()) {
    detachMedia(unit, { url: story.mediaUrl, recordId: story._id });
  }
  unit.remove(Story, filter);
}

export const purgeStories = () =>
  sweepProviders(Story, droppedAt(Date.now()), (unit, provider) =>
    removeStoriesOf(unit, provider._id, droppedAt(unit.now)),
  );
