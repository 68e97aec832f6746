import { defineModel } from './defineModel.js';

export const Story = defineModel(
  'Story',
  {
    providerId: String,
    mediaUrl: String,
    mediaType: String,
    caption: String,
    audienceBookingIds: [String],
    audienceParentIds: [String],
    viewerIds: [String],
    createdAt: Date,
    expiresAt: Date,
  },
  [
    [{ providerId: 1, expiresAt: 1, _id: 1 }],
    [{ audienceParentIds: 1, expiresAt: 1, _id: 1 }],
    [{ expiresAt: 1 }],
  ],
);
