import { defineModel } from './defineModel.js';

export const Qualification = defineModel(
  'Qualification',
  {
    providerId: String,
    title: String,
    issuer: String,
    year: Number,
    fileUrl: String,
    fileType: String,
    verification: String,
    note: String,
    createdAt: Date,
  },
  [[{ providerId: 1, createdAt: 1, _id: 1 }]],
);
