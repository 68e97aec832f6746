/** Longest texts, in characters. */
export const MAX_LENGTH = {
  name: 80,
  title: 120,
  contact: 254,
  bio: 2000,
  reason: 500,
  careNote: 2000,
  message: 4000,
  caption: 500,
  review: 2000,
};

/** Longest lists. */
export const MAX_COUNT = {
  languages: 20,
  qualifications: 30,
  services: 30,
  rangesPerDay: 3,
  exceptions: 400,
  capacity: 50,
  childrenPerParent: 30,
  childrenPerBooking: 10,
  waitingPerParent: 1000,
  bookingsAtOnce: 100,
  storyAudience: 1000,
  bankAccounts: 100,
  page: 100,
  socketsPerAccount: 50,
  uploadsAtOnce: 50,
};

/** In units of 1024 bytes. A body holds the longest availability, indented, with its ids. */
export const MAX_KILOBYTES = { body: 256, socketPayload: 64 };

/** In minor units. Low enough that a week for ten children stays an exact integer. */
export const MAX_PRICE = 1_000_000_000;
export const MAX_AMOUNT = 100_000_000_000_000;

export const MIN_BIO_LENGTH = 50;
export const CODE_LENGTH = 6;
