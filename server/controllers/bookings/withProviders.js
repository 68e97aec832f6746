import { Provider } from '../../models/Provider.js';
import { withId } from '../support/paging.js';
import { presentBooking } from './present.js';

/** Records for a reader who deals with many providers, so each names its own. */
export async function presentWithProviders(records, actor, present = presentBooking) {
  const ids = [...new Set(records.map(({ providerId }) => providerId))];
  const providers = await Provider.find({ _id: ids }, 'displayName photoUrl').lean();
  return records.map((record) => ({
    ...present(record, actor),
    provider: withId(providers.find(({ _id }) => _id === record.providerId)),
  }));
}
