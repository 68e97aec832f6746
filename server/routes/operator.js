import * as z from 'zod';

import { optionalText } from '#rules/inputs/fields';
import { PROVIDER_STATUSES, VERIFICATIONS } from '#rules/inputs/profile';
import { MAX_LENGTH } from '#rules/limits';
import { listOverdueBookings } from '../controllers/bookings/overdue.js';
import { listAuditEntries } from '../controllers/operator/audit.js';
import * as vetting from '../controllers/operator/vetting.js';
import { pageQuery } from '../controllers/support/paging.js';
import { forRoles } from './mountRoutes.js';
import { bookingReply } from './replies/bookings.js';
import { id, moment, named, pageOf, text } from './replies/common.js';
import { providerReply, qualificationReply } from './replies/profiles.js';

const note = optionalText(MAX_LENGTH.reason).optional();
const status = z.enum(PROVIDER_STATUSES);

const applicantReply = providerReply.extend({ qualifications: z.array(qualificationReply) });
const auditReply = named('AuditEntry', {
  id,
  operatorId: id,
  operator: text,
  action: text,
  recordId: id.optional(),
  input: z.record(text, z.unknown()),
  createdAt: moment,
});

export const operatorRoutes = forRoles(
  ['operator'],
  [
    {
      on: 'GET /operator/providers',
      summary: 'List providers with their qualifications',
      query: pageQuery.extend({ status: status.optional() }),
      reply: pageOf(applicantReply),
      run: vetting.listProvidersForVetting,
    },
    {
      on: 'GET /operator/providers/:id',
      summary: 'Read a provider with their qualifications',
      reply: applicantReply,
      run: vetting.readProviderForVetting,
    },
    {
      on: 'PATCH /operator/providers/:id',
      summary: 'Approve or suspend a provider, or send the profile back to draft with a note',
      body: z.object({ status, note }),
      reply: providerReply,
      refuses: { 409: ['status_change'], 422: ['note_required'] },
      run: vetting.setProviderStatus,
    },
    {
      on: 'PATCH /operator/qualifications/:id',
      summary: 'Set a qualification’s verification',
      body: z.object({ verification: z.enum(VERIFICATIONS), note }),
      reply: qualificationReply,
      run: vetting.setVerification,
    },
    {
      on: 'GET /operator/overdue-bookings',
      summary: 'List bookings not completed 24 hours after their end',
      query: pageQuery,
      reply: pageOf(bookingReply),
      run: listOverdueBookings,
    },
    {
      on: 'GET /operator/audit-log',
      summary: 'List operators’ calls, newest first',
      query: pageQuery,
      reply: pageOf(auditReply),
      run: listAuditEntries,
    },
  ],
);
