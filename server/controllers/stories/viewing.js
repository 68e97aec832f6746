import { Story } from '../../models/Story.js';
import { found } from '../../utils/Refusal.js';
import { presentWithProviders } from '../bookings/withProviders.js';
import { readPage } from '../support/paging.js';
import { transact } from '../support/transactions.js';
import { storyContent } from './stories.js';

const shownTo = (actor) => ({ audienceParentIds: actor.id, expiresAt: { $gt: new Date() } });

// A parent learns nothing of the other families in the audience.
const presentToParent = (story, actor) => ({
  ...storyContent(story),
  viewed: story.viewerIds.includes(actor.id),
});

export async function listFamilyStories(actor, query) {
  const { rows, nextCursor } = await readPage(Story, shownTo(actor), query, { by: 'expiresAt' });
  return { items: await presentWithProviders(rows, actor, presentToParent), nextCursor };
}

export const countView = (actor, { id }) =>
  transact(actor, async (unit) => {
    const before = await Story.collection.findOneAndUpdate(
      { _id: id, ...shownTo(actor) },
      { $addToSet: { viewerIds: actor.id } },
      { session: unit.session },
    );
    if (found(before).viewerIds.includes(actor.id)) return;
    unit.emit(before.providerId, 'story:changed', { id });
  });
