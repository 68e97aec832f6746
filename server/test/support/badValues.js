import * as fc from 'fast-check';

import { samplePdf, samplePhoto } from './files.js';
import { sampleVideo } from './videos.js';

// Values tried for each field. Raise it for a longer search: BAD_INPUT_RUNS=60.
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 4);
const DEPTH = 10_000;
const MARK = 'the faulty place';

let seed = 0;

/** The next few values of a generator: the same ones on every run. */
export const pick = (values, factor = 1) =>
  fc.sample(values, { seed: (seed += 1), numRuns: RUNS * factor, unbiased: true });

const oneOf = (...lists) => fc.oneof(...lists.map((list) => fc.constantFrom(...list)));

export const badTexts = fc.oneof(
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  {
    weight: 5,
    arbitrary: oneOf(
      ['', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '\u202e', '\r\nX: y', '٣', 'a'.repeat(5000)],
      ['__proto__', 'constructor', 'toString', '$where', '$$ROOT', 'a.b', '{{limit}}', '$t(x)'],
      ['-1', '0', '1.5', '1e3', 'NaN', '9'.repeat(15), '9'.repeat(30), 'true', 'null'],
      ['0_a', `${'9'.repeat(15)}_a`, `${'9'.repeat(16)}_a`, '-1_a', '_', '1_$gt'],
      ['0000-01-01', '1970-01-01', '2199-12-31', '9999-12-31', '2027-02-30', '2027-13', '24:01'],
      ['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59', '2027-02-10T23:59:60Z'],
    ),
  },
);

/** JSON as text, which unlike a value can hold `__proto__`, 1e999 and any depth. */
export const badJson = fc.oneof(
  badTexts.map((text) => JSON.stringify(text)),
  oneOf(
    ['null', 'true', '[]', '{}', '[null]', '[[]]', '[{}]'],
    ['0', '-0', '-1', '0.5', '1e9', '1e14', '9007199254740993', '1e999', '-1e999'],
    ['{"$ne":null}', '{"$gt":""}', '{"$regex":".*"}', '{"$where":"1"}', '[{"$ne":1}]'],
    ['{"__proto__":{"role":"operator"}}', '{"constructor":{"prototype":1}}', '{"toString":1}'],
    [
      '['.repeat(DEPTH) + ']'.repeat(DEPTH),
      `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
      `[${Array(DEPTH).fill('{}')}]`,
      '{"length":1e9}',
    ],
  ),
  fc.json({ maxDepth: 2 }),
);

/** Copies of a value with `MARK` in each place in turn, the whole value first. */
function markings(value) {
  if (value === null || typeof value !== 'object') return [MARK];
  const inner = Object.keys(value).flatMap((key) =>
    markings(value[key]).map((part) =>
      Array.isArray(value) ? value.with(key, part) : { ...value, [key]: part },
    ),
  );
  return [MARK, ...inner];
}

/** JSON texts of `body` with bad values in each of its places, and in each of `fields` that it lacks. */
export function faultyBodies(body, fields, factor) {
  const absent = fields.filter((field) => !(field in body));
  return [...markings(body), ...absent.map((field) => ({ ...body, [field]: MARK }))].flatMap(
    (marked) =>
      pick(badJson, factor).map((bad) => JSON.stringify(marked).replace(`"${MARK}"`, () => bad)),
  );
}

/** Upload forms whose photo, PDF or video has some bytes overwritten, and may be cut short. */
export async function faultyFiles() {
  const damage = fc.tuple(
    fc.nat(600),
    fc.uint8Array({ minLength: 1 }),
    fc.option(fc.nat(600), { freq: 2 }),
  );
  return [await samplePhoto(), samplePdf(), sampleVideo()].flatMap((sound) =>
    pick(damage).map(([at, noise, length]) => {
      const bytes = Buffer.from(sound);
      Buffer.from(noise).copy(bytes, at % bytes.length);
      const form = new FormData();
      form.append('file', new Blob([bytes.subarray(0, length ?? undefined)]));
      return form;
    }),
  );
}
