import pino from 'pino';

import { settings } from '../config/settings.js';

const PRIVATE_FIELDS = [
  'token',
  'accessToken',
  'refreshToken',
  'iban',
  'ibanEncrypted',
  'birthDate',
  'allergies',
  'medicalNotes',
  'emergencyName',
  'emergencyPhone',
  // Parsers and validators attach the input that they refused to their errors.
  'body',
  'value',
  'keyValue',
];

export const log = pino(
  {
    level: settings.logLevel,
    redact: [
      'req.headers.authorization',
      'req.headers.cookie',
      ...PRIVATE_FIELDS.flatMap((field) => [field, `*.${field}`]),
    ],
  },
  process.stdout,
);
