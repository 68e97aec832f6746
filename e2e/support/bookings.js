import { eventually, ok } from '../../server/test/support/index.js';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const tap = (scope, name) => button(scope, name).click();

/** The request card or booking row of a parent. */
export const cardOf = (page, parentName) => page.getByRole('article', { name: parentName });

export const sheetOf = (page) => page.getByRole('dialog');

export const becomesDisabled = (control) => eventually(() => control.isDisabled());

export const becomesEnabled = (control) => eventually(() => control.isEnabled());

export const statusOf = async (provider, { id }) =>
  (await ok(provider.get(`/bookings/${id}`))).status;
