import { Provider } from '../../models/Provider.js';
import { Qualification } from '../../models/Qualification.js';
import { found } from '../../utils/Refusal.js';
import { presentHours } from '../bookings/availability.js';
import { presentPublicProvider } from '../profile/profile.js';
import { presentServices } from '../profile/services.js';
import { presentPage, readPage, withId } from '../support/paging.js';
import { readProvider } from '../support/transactions.js';

const TAKING_REQUESTS = { status: 'approved', paused: false };

/** To parents, a provider who takes no requests does not exist. */
export const requireBookable = (provider) =>
  found(provider.status === TAKING_REQUESTS.status && !provider.paused && provider);

const presentListing = (provider) => ({
  ...presentPublicProvider(provider),
  services: presentServices(provider).filter(({ active }) => active),
  availability: presentHours(provider),
});

export const listBookableProviders = async (actor, query) =>
  presentPage(
    await readPage(Provider, TAKING_REQUESTS, query, { by: 'createdAt' }),
    presentListing,
  );

export async function readBookableProvider(actor, { id }) {
  const provider = requireBookable(await readProvider(id));
  const verified = { providerId: id, verification: 'verified' };
  const qualifications = await Qualification.find(verified, 'title issuer year').lean();
  return { ...presentListing(provider), qualifications: qualifications.map(withId) };
}
