import * as z from 'zod';

import { storyInput } from '#rules/inputs/stories';
import { listAudience, listStories, postStory, readStory } from '../controllers/stories/stories.js';
import { countView, listFamilyStories } from '../controllers/stories/viewing.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { ATTACHING } from './refusals.js';
import { count, fileUrl, flag, id, moment, named, pageOf, person, text } from './replies/common.js';

const content = {
  id,
  providerId: id,
  mediaUrl: fileUrl,
  mediaType: z.enum(['photo', 'video']),
  caption: text,
  createdAt: moment,
  expiresAt: moment,
};

const storyReply = named('Story', {
  ...content,
  audienceBookingIds: z.array(id),
  audienceCount: count,
  viewCount: count,
});

const audienceReply = named('AudienceBooking', {
  id,
  parentId: id,
  parentName: text,
  childCount: count,
  start: moment,
  end: moment,
  status: text,
});

export const storyRoutes = [
  ...forRoles(
    ['provider'],
    [
      {
        on: 'GET /stories',
        summary: 'List own stories, newest first: the active ones, the archive or both',
        query: pageQuery.extend({ segment: z.enum(['active', 'archive']).optional() }),
        reply: pageOf(storyReply),
        run: listStories,
      },
      {
        on: 'GET /stories/audience',
        summary: 'List the bookings whose parents a story can be shared with today',
        reply: pageOf(audienceReply),
        run: listAudience,
      },
      { on: 'GET /stories/:id', summary: 'Read an own story', reply: storyReply, run: readStory },
      {
        on: 'POST /stories',
        summary: 'Post a story to the given bookings of today, or to all of them',
        body: storyInput,
        reply: storyReply,
        status: 201,
        refuses: { 422: ['no_audience', ...ATTACHING] },
        run: postStory,
        reread: readStory,
      },
    ],
  ),
  ...forRoles(
    ['parent'],
    [
      {
        on: 'GET /parent/stories',
        summary: 'List the active stories shared with this parent, newest first',
        query: pageQuery,
        reply: pageOf(named('SharedStory', { ...content, provider: person, viewed: flag })),
        run: listFamilyStories,
      },
      {
        on: 'POST /parent/stories/:id/view',
        summary: 'Count this parent as a viewer, once',
        run: countView,
      },
    ],
  ),
];
