import { InvalidInput } from '../../utils/Refusal.js';

/** A refusal as the API sends it, worded with `t`. */
export function wordRefusal(refusal, t) {
  const { code, values, fields, details } = refusal;
  if (refusal instanceof InvalidInput) return { code, message: Object.values(fields)[0], fields };

  const word = (key) => t(key, { ...values });
  const worded = fields && Object.entries(fields).map(([path, key]) => [path, word(key)]);
  return {
    code,
    message: word(`errors.${code}`),
    fields: worded && Object.fromEntries(worded),
    details,
  };
}
