import { pipeline } from 'node:stream/promises';

import * as z from 'zod';

import { ROLES } from '#rules/inputs/auth';
import { openByLink, openMedia, signLink, storeUpload } from '../controllers/media/files.js';
import { limitLinkReads } from '../middleware/rateLimits.js';
import { receiveUpload } from '../middleware/uploads.js';
import { Refusal } from '../utils/Refusal.js';
import { forRoles } from './mountRoutes.js';
import { text } from './replies/common.js';

const UNSATISFIABLE = -1;

/** Honours one byte range. Several, or a malformed one, get the whole file, as RFC 9110 allows. */
async function sendFile({ size, mime, open }, req, res) {
  const ranges = req.range(size, { combine: true });
  if (ranges === UNSATISFIABLE) {
    res.set('Content-Range', `bytes */${size}`);
    throw new Refusal(416, 'bad_range');
  }
  const isPart = ranges?.type === 'bytes' && ranges.length === 1;
  const { start, end } = isPart ? ranges[0] : { start: 0, end: size - 1 };
  if (isPart) res.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
  res.type(mime).set({ 'Accept-Ranges': 'bytes', 'Content-Length': end - start + 1 });
  await pipeline(open({ start, end }), res);
}

export const mediaRoutes = [
  ...forRoles(ROLES, [
    {
      on: 'POST /media',
      summary: 'Upload a photo, a PDF or a video of up to 30 s, in at most 15 MB',
      upload: true,
      before: receiveUpload,
      reply: z.object({ url: text, kind: z.enum(['image', 'pdf', 'video']) }),
      status: 201,
      refuses: {
        409: ['too_many_uploads'],
        413: ['file_too_large'],
        422: [
          'file_missing',
          'file_empty',
          'file_type',
          'file_heic',
          'image_damaged',
          'image_too_large',
          'pdf_damaged',
          'video_damaged',
          'video_length_unknown',
          'video_too_long',
        ],
      },
      run: storeUpload,
    },
    {
      on: 'GET /media/:id',
      summary: 'Read a file, or the part that a Range header names',
      produces: '*/*',
      ranges: true,
      refuses: { 416: ['bad_range'] },
      run: openMedia,
      send: sendFile,
    },
    {
      on: 'POST /media/:id/link',
      summary: 'Get a link that reads this file for 5 minutes without a header',
      reply: z.object({ url: text }),
      run: signLink,
    },
  ]),
  {
    on: 'GET /media/:id/signed',
    summary: 'Read a file by its signed link',
    before: limitLinkReads,
    query: z.object({ token: z.string().optional() }),
    produces: '*/*',
    ranges: true,
    refuses: { 401: ['link_expired'], 404: ['not_found'], 416: ['bad_range'], 429: ['too_fast'] },
    run: openByLink,
    send: sendFile,
  },
];
