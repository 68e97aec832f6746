import { BOOKING_COLUMNS, tableOf, timeOf } from '../cli/views.js';

export const oversightCommands = [
  {
    use: 'overdue',
    about: 'List bookings not completed 24 hours after their end',
    paged: true,
    run: (api, paging) => api.list('/operator/overdue-bookings', paging),
    show: tableOf(
      { ...BOOKING_COLUMNS, Parent: ({ parent }) => parent.displayName },
      'No booking is overdue.',
    ),
  },
  {
    use: 'audit',
    about: 'List what operators changed or saw, newest first',
    paged: true,
    run: (api, paging) => api.list('/operator/audit-log', paging),
    show: tableOf({
      When: timeOf('createdAt'),
      Operator: 'operator',
      Action: 'action',
      Record: 'recordId',
      Input: ({ input }) =>
        Object.entries(input ?? {})
          .map((field) => field.join(': '))
          .join('\n'),
    }),
  },
];
