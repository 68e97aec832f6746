import { defineModel, listOf, Mixed } from './defineModel.js';

const range = { start: String, end: String };

/** It embeds what each decision reads, so that taking the provider's lock also fetches it. */
export const Provider = defineModel(
  'Provider',
  {
    type: { type: String },
    displayName: String,
    city: String,
    bio: String,
    languages: [String],
    photoUrl: String,
    yearsExperience: Number,
    baseHourlyRate: Number,
    currency: String,
    currencyLocked: Boolean,
    timeZone: String,
    weekStartsOn: Number,
    capacity: Number,
    // One of the four statuses, or `deleted` for the nameless stub that the books refer to.
    status: String,
    statusNote: String,
    paused: Boolean,
    availability: {
      rules: listOf({ weekday: Number, ...range }),
      exceptions: listOf({ date: String, closed: Boolean, ranges: listOf(range) }),
    },
    services: listOf({ id: String, name: String, price: Number, unit: String, active: Boolean }),
    // How many reviews gave one star, two stars and so on.
    stars: [Number],
    // `nextReleaseAt` is the earliest of its pending rows: until then, the balances are exact.
    wallet: { available: Number, pending: Number, nextReleaseAt: Date },
    inbox: { seq: Number, unread: Number, seenSeq: Number },
    // What the provider changed of the defaults in rules/alerts.js.
    alerts: Mixed,
    testTextAt: Date,
    unreadChats: Number,
    lockCount: Number,
    createdAt: Date,
  },
  [[{ status: 1, createdAt: 1, _id: 1 }], [{ 'wallet.nextReleaseAt': 1 }]],
);
