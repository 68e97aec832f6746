import { defineModel, listOf } from './defineModel.js';

export const BY_STATUS = { providerId: 1, status: 1, start: 1, _id: 1 };
export const BY_DAY = { providerId: 1, utcDays: 1, status: 1 };
export const BY_CLOSING = { providerId: 1, closedAt: 1, _id: 1 };
export const BY_PARENT = { parentId: 1, createdAt: 1, _id: 1 };

/** It copies the names that a list shows, so that a page of bookings is one query. */
export const Booking = defineModel(
  'Booking',
  {
    providerId: String,
    parentId: String,
    parent: { displayName: String, photoUrl: String },
    children: listOf({ id: String, name: String, birthDate: String }),
    childCount: Number,
    returning: Boolean,
    start: Date,
    end: Date,
    // The numbers of the UTC days that it touches, which make an overlap search an index look-up.
    utcDays: [Number],
    timeZone: String,
    currency: String,
    baseHourlyRate: Number,
    minutes: Number,
    baseAmount: Number,
    addOns: listOf({
      serviceId: String,
      name: String,
      price: Number,
      unit: String,
      qty: Number,
      amount: Number,
    }),
    subtotal: Number,
    platformFee: Number,
    total: Number,
    providerNet: Number,
    status: String,
    statusHistory: listOf({
      status: String,
      at: Date,
      by: String,
      reason: String,
      reasonCode: String,
    }),
    paymentStatus: String,
    reviewed: Boolean,
    expiresAt: Date,
    // When it joins Past: `expiresAt` while requested, and null while accepted or active.
    closedAt: Date,
    createdAt: Date,
  },
  [
    [BY_STATUS],
    [BY_DAY],
    [BY_CLOSING],
    [BY_PARENT],
    [{ expiresAt: 1 }, { partialFilterExpression: { status: 'requested' } }],
    [{ end: 1, _id: 1 }, { partialFilterExpression: { status: { $in: ['accepted', 'active'] } } }],
  ],
);
