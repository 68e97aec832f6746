import { MINUTE } from './durations.js';
import { divideHalfUp } from './money.js';

export const PLATFORM_FEE_PERCENT = 15;

// An add-on's multiplier as a fraction, so that a line is rounded once.
const MULTIPLIERS = {
  perBooking: () => [1, 1],
  perHour: ({ minutes }) => [minutes, 60],
  perChild: ({ childCount }) => [childCount, 1],
};
export const SERVICE_UNITS = Object.keys(MULTIPLIERS);

export function priceBooking({ baseHourlyRate, start, end, childCount, services }) {
  const minutes = (end - start) / MINUTE;
  const baseAmount = divideHalfUp(baseHourlyRate * minutes * childCount, 60);
  const addOns = services.map(({ id, name, price, unit }) => {
    const [times, per] = MULTIPLIERS[unit]({ minutes, childCount });
    const amount = divideHalfUp(price * times, per);
    return { serviceId: id, name, price, unit, qty: times / per, amount };
  });
  const subtotal = addOns.reduce((sum, { amount }) => sum + amount, baseAmount);
  const platformFee = divideHalfUp(subtotal * PLATFORM_FEE_PERCENT, 100);
  return {
    baseHourlyRate,
    minutes,
    baseAmount,
    addOns,
    subtotal,
    platformFee,
    total: subtotal,
    providerNet: subtotal - platformFee,
  };
}
