import { HOLDING_STATUSES } from '#rules/bookingStates';
import { DAY } from '#rules/durations';
import { localDateOf, localDayOf } from '#rules/zones';
import { Story } from '../../models/Story.js';
import { newId } from '../../utils/ids.js';
import { fieldRefusal, found } from '../../utils/Refusal.js';
import { byStart, findOverlapping } from '../bookings/queries.js';
import { attachMedia } from '../media/attachments.js';
import { presentPage, readPage } from '../support/paging.js';
import { asProvider, readProvider } from '../support/transactions.js';

const SHOWN_FOR = DAY;
const ARCHIVED_FOR = 30 * DAY;

/** Stories that expired at this moment or earlier have left the archive. */
export const archiveStartAt = (now) => new Date(now - ARCHIVED_FOR);

/** What the audience sees too. */
export const storyContent = (story) => ({
  id: story._id,
  providerId: story.providerId,
  mediaUrl: story.mediaUrl,
  mediaType: story.mediaType,
  caption: story.caption,
  createdAt: story.createdAt,
  expiresAt: story.expiresAt,
});

const presentStory = (story) => ({
  ...storyContent(story),
  audienceBookingIds: story.audienceBookingIds,
  audienceCount: story.audienceParentIds.length,
  viewCount: story.viewerIds.length,
});

function findTodaysBookings({ _id, timeZone }, now, session) {
  const today = localDayOf(localDateOf(now, timeZone), timeZone);
  return findOverlapping(_id, today, [...HOLDING_STATUSES, 'completed'], session);
}

export async function listAudience(actor) {
  const bookings = await findTodaysBookings(
    await readProvider(actor.id, { timeZone: 1 }),
    new Date(),
  );
  return { items: bookings.sort(byStart).map(({ expiresAt, ...rest }) => rest), nextCursor: null };
}

function chooseAudience(todays, ids) {
  if (todays.length === 0) throw fieldRefusal('audienceBookingIds', 'no_audience');
  if (!ids) return todays;
  const chosen = todays.filter(({ id }) => ids.includes(id));
  if (chosen.length > 0 && chosen.length === ids.length) return chosen;
  throw fieldRefusal('audienceBookingIds', 'no_audience', { context: 'chosen' });
}

export const postStory = (actor, { mediaUrl, caption, audienceBookingIds }) =>
  asProvider(actor, async (unit, provider) => {
    const todays = await findTodaysBookings(provider, unit.now, unit.session);
    const audience = chooseAudience(todays, audienceBookingIds);
    const audienceParentIds = [...new Set(audience.map(({ parentId }) => parentId))];
    const _id = newId();
    const expiresAt = new Date(+unit.now + SHOWN_FOR);
    const { kind } = await attachMedia(unit, {
      url: mediaUrl,
      field: 'mediaUrl',
      kinds: ['image', 'video'],
      recordId: _id,
      readers: audienceParentIds,
      until: expiresAt,
    });
    const story = unit.insert(Story, {
      _id,
      providerId: actor.id,
      mediaUrl,
      mediaType: kind === 'image' ? 'photo' : 'video',
      caption,
      audienceBookingIds: audience.map(({ id }) => id),
      audienceParentIds,
      viewerIds: [],
      createdAt: unit.now,
      expiresAt,
    });
    for (const id of [actor.id, ...audienceParentIds]) unit.emit(id, 'story:changed', { id: _id });
    return presentStory(story);
  });

export async function listStories(actor, { segment, ...query }) {
  const now = new Date();
  const expiresAt = {
    $gt: segment === 'active' ? now : archiveStartAt(now),
    ...(segment === 'archive' && { $lte: now }),
  };
  const own = { providerId: actor.id, expiresAt };
  return presentPage(await readPage(Story, own, query, { by: 'expiresAt' }), presentStory);
}

export async function readStory(actor, { id }) {
  const own = { _id: id, providerId: actor.id, expiresAt: { $gt: archiveStartAt(Date.now()) } };
  return presentStory(found(await Story.collection.findOne(own)));
}
