import { defineModel } from './defineModel.js';

/** The only place where medical and emergency data is stored. */
export const Child = defineModel(
  'Child',
  {
    parentId: String,
    name: String,
    birthDate: String,
    allergies: String,
    medicalNotes: String,
    emergencyName: String,
    emergencyPhone: String,
    createdAt: Date,
  },
  [[{ parentId: 1, createdAt: 1, _id: 1 }]],
);
