import { MAX_COUNT } from '#rules/limits';
import { newId } from '../../utils/ids.js';
import { fieldRefusal, found, requireRoom } from '../../utils/Refusal.js';
import { slicePage } from '../support/paging.js';
import { asProvider, readProvider } from '../support/transactions.js';
import { changeProvider } from './profile.js';

export const presentServices = ({ _id, services }) =>
  services.map((service, sortOrder) => ({ ...service, providerId: _id, sortOrder }));

const serviceIn = (services, id) => found(services.find((service) => service.id === id));

const saveServices = (unit, provider, services) =>
  presentServices(changeProvider(unit, provider, { services }));

const readServices = async (actor) =>
  presentServices(await readProvider(actor.id, { services: 1 }));

export const listServices = async (actor, query) => slicePage(await readServices(actor), query);

export const readService = async (actor, { id }) => serviceIn(await readServices(actor), id);

export const addService = (actor, input) =>
  asProvider(actor, (unit, provider) => {
    requireRoom(provider.services.length + 1, MAX_COUNT.services);
    const service = { id: newId(), active: true, ...input };
    return saveServices(unit, provider, [...provider.services, service]).at(-1);
  });

export const editService = (actor, input) =>
  asProvider(actor, (unit, provider) => {
    const services = provider.services.map((service) =>
      service.id === input.id ? { ...service, ...input } : service,
    );
    return serviceIn(saveServices(unit, provider, services), input.id);
  });

export const removeService = (actor, { id }) =>
  asProvider(actor, (unit, provider) => {
    const index = provider.services.indexOf(serviceIn(provider.services, id));
    saveServices(unit, provider, provider.services.toSpliced(index, 1));
  });

export const orderServices = (actor, { ids }) =>
  asProvider(actor, (unit, provider) => {
    const services = ids.map((id) => provider.services.find((service) => service.id === id));
    if (services.length !== provider.services.length || services.includes(undefined)) {
      throw fieldRefusal('ids', 'order_incomplete');
    }
    return { items: saveServices(unit, provider, services), nextCursor: null };
  });
