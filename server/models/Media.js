import { defineModel, listOf } from './defineModel.js';

/** An upload. Its bytes are in GridFS under the same id. */
export const Media = defineModel(
  'Media',
  {
    ownerId: String,
    kind: String,
    mime: String,
    size: Number,
    width: Number,
    height: Number,
    // The records that it is attached to, and whom each lets in: account ids, a role or `anyone`.
    uses: listOf({ recordId: String, readers: [String], until: Date }),
    // Set while it is attached to nothing.
    purgeAt: Date,
  },
  [[{ ownerId: 1, purgeAt: 1 }], [{ purgeAt: 1 }, { sparse: true }]],
);
