import { defineModel, Mixed } from './defineModel.js';

/** The sums of a provider's transactions in one local month. */
export const MonthlyTotal = defineModel(
  'MonthlyTotal',
  {
    providerId: String,
    month: String,
    // What rows of every type added to the balance.
    movement: Number,
    // `{net, gross, fees, count, minutes}` of its earnings, and the same by local date.
    earned: Mixed,
    days: Mixed,
  },
  [[{ providerId: 1, month: 1 }, { unique: true }]],
);
