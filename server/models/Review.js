import { defineModel } from './defineModel.js';

export const Review = defineModel(
  'Review',
  {
    providerId: String,
    bookingId: String,
    parentId: String,
    parentName: String,
    rating: Number,
    text: String,
    createdAt: Date,
  },
  [[{ providerId: 1, bookingId: 1 }, { unique: true }], [{ providerId: 1, createdAt: 1, _id: 1 }]],
);
