import { defineModel, Mixed } from './defineModel.js';

export const AuditEntry = defineModel(
  'AuditEntry',
  { operatorId: String, action: String, recordId: String, input: Mixed, createdAt: Date },
  [[{ createdAt: 1, _id: 1 }], [{ recordId: 1 }, { sparse: true }]],
);
