import { PROVIDER_STATUSES } from '#rules/inputs/profile';
import { path } from '../cli/connection.js';
import { typedWord } from '../cli/typedValues.js';
import { cardOf, joined, PROVIDER_COLUMNS, PROVIDER_DETAILS, tableOf } from '../cli/views.js';

const NOTE = { '--note <text>': 'shown to the provider' };
const QUALIFICATION_COLUMNS = {
  Qualification: 'id',
  Title: ({ title, issuer, year }) => joined(title, issuer, year),
  Verification: 'verification',
  Note: 'note',
  File: 'fileUrl',
};

const showProvider = cardOf({ ...PROVIDER_DETAILS, Status: 'status', Note: 'statusNote' });
const showQualifications = tableOf(QUALIFICATION_COLUMNS, 'No qualifications.');

const settingStatus = (status) => ({
  run: (api, { note }, id) => api.patch(path`/operator/providers/${id}`, { status, note }),
  show: cardOf({
    Provider: 'id',
    Name: 'displayName',
    Type: 'type',
    Status: 'status',
    Note: 'statusNote',
  }),
});
const settingVerification = (verification) => ({
  run: (api, { note }, id) =>
    api.patch(path`/operator/qualifications/${id}`, { verification, note }),
  show: cardOf(QUALIFICATION_COLUMNS),
});

export const vettingCommands = [
  {
    use: 'providers',
    about: 'List providers; those waiting for you have --status pending',
    takes: { '--status <status>': PROVIDER_STATUSES.join(', ') },
    paged: true,
    run: (api, { status, ...paging }) =>
      api.list('/operator/providers', paging, { status: status && typedWord(status) }),
    show: tableOf({ ...PROVIDER_COLUMNS, Status: 'status' }),
  },
  {
    use: 'provider <provider-id>',
    about: 'Show a provider with their qualifications',
    run: (api, options, id) => api.get(path`/operator/providers/${id}`),
    show: (provider) =>
      `${showProvider(provider)}\n${showQualifications({ items: provider.qualifications })}`,
  },
  {
    use: 'approve <provider-id>',
    about: 'Let a provider take requests',
    takes: NOTE,
    ...settingStatus('approved'),
  },
  {
    use: 'send-back <provider-id>',
    about: 'Return a pending or suspended profile to draft',
    needs: NOTE,
    ...settingStatus('draft'),
  },
  {
    use: 'suspend <provider-id>',
    about: 'Stop new requests; accepted care goes ahead',
    takes: NOTE,
    ...settingStatus('suspended'),
  },
  {
    use: 'verify <qualification-id>',
    about: 'Mark a certificate as verified',
    takes: NOTE,
    ...settingVerification('verified'),
  },
  {
    use: 'reject-certificate <qualification-id>',
    about: 'Mark a certificate as rejected',
    takes: NOTE,
    ...settingVerification('rejected'),
  },
];
