import * as z from 'zod';

import { checkHealth } from '../controllers/health.js';
import { authRoutes } from './auth.js';
import { bookingRoutes } from './bookings.js';
import { chatRoutes } from './chat.js';
import { mediaRoutes } from './media.js';
import { moneyRoutes } from './money.js';
import { notificationRoutes } from './notifications.js';
import { describeApi } from './openApi.js';
import { operatorRoutes } from './operator.js';
import { parentRoutes } from './parent.js';
import { payoutRoutes } from './payouts.js';
import { profileRoutes } from './profile.js';
import { flag, text } from './replies/common.js';
import { storyRoutes } from './stories.js';

let apiDocument;

export const ROUTES = [
  ...bookingRoutes,
  ...notificationRoutes,
  ...moneyRoutes,
  ...chatRoutes,
  ...mediaRoutes,
  ...storyRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...parentRoutes,
  ...operatorRoutes,
  ...payoutRoutes,
  {
    on: 'GET /health',
    summary: '200 while the server and its database can serve',
    reply: z.object({ ok: flag }),
    run: checkHealth,
  },
  {
    on: 'GET /openapi.json',
    summary: 'This document',
    reply: z.looseObject({ openapi: text }),
    run: () => (apiDocument ??= describeApi(ROUTES)),
  },
];
