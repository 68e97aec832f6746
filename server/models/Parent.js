import { defineModel } from './defineModel.js';

export const Parent = defineModel('Parent', {
  displayName: String,
  photoUrl: String,
  inbox: { seq: Number, unread: Number, seenSeq: Number },
  createdAt: Date,
});
