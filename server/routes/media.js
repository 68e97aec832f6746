import { pipeline } from 'node:stream/promises';

import multer from 'multer';
import * as z from 'zod';

import { ROLES } from '#rules/inputs/auth';
import { openMedia, storeUpload } from '../controllers/media/files.js';
import { forRoles } from './mountRoutes.js';
import { text } from './replies/common.js';

export const mediaRoutes = forRoles(ROLES, [
  {
    on: 'POST /media',
    summary: 'Upload a file',
    upload: true,
    before: multer({ limits: { fileSize: 15 * 2 ** 20 } }).single('file'),
    reply: z.object({ url: text }),
    status: 201,
    run: storeUpload,
  },
  {
    on: 'GET /media/:id',
    summary: 'Read a file',
    produces: '*/*',
    run: openMedia,
    send: (media, req, res) => pipeline(media.open(), res.type(media.mime)),
  },
]);
