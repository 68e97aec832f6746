import { MIN_BIO_LENGTH } from './limits.js';

const REQUIREMENTS = {
  photoUrl: ({ photoUrl }) => Boolean(photoUrl),
  bio: ({ bio }) => [...bio].length >= MIN_BIO_LENGTH,
  baseHourlyRate: ({ baseHourlyRate }) => baseHourlyRate > 0,
  availability: ({ ruleCount }) => ruleCount > 0,
  qualifications: ({ qualificationCount }) => qualificationCount > 0,
};

/** What a profile still lacks before review. Each is worded under `missing`. */
export const missingForReview = (profile) =>
  Object.keys(REQUIREMENTS).filter((field) => !REQUIREMENTS[field](profile));
