const words = (...values) => {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
};

function box(type, ...parts) {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([words(body.length + 8), Buffer.from(type), body]);
}

const zeros = (length) => Buffer.alloc(length);
const IDENTITY = words(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);
const PER_SECOND = 1000;
const EDGE = 64;

/** A well-formed MP4 whose one frame lasts `seconds`. The frame is `bytes` of filler: it won't play. */
export function sampleVideo({ seconds = 5, bytes = 4096 } = {}) {
  const length = Math.round(seconds * PER_SECOND);
  const timing = words(0, 0, 0, PER_SECOND, length);
  const codec = box('mp4v', words(0, 1), zeros(16), words(EDGE * 0x10001), zeros(50));
  const samples = (offset) =>
    box(
      'stbl',
      box('stsd', words(0, 1), codec),
      box('stts', words(0, 1, 1, length)),
      box('stsc', words(0, 1, 1, 1, 1)),
      box('stsz', words(0, bytes, 1)),
      box('stco', words(0, 1, offset)),
    );
  const track = (offset) =>
    box(
      'trak',
      box('tkhd', words(3, 0, 0, 1, 0, length), zeros(16), IDENTITY, words(EDGE << 16, EDGE << 16)),
      box(
        'mdia',
        box('mdhd', timing, zeros(4)),
        box('hdlr', zeros(8), 'vide', zeros(13)),
        box('minf', box('vmhd', words(1, 0, 0)), samples(offset)),
      ),
    );
  const movie = box('mvhd', timing, words(0x10000, 0x1000000, 0, 0), IDENTITY, zeros(24), words(2));
  const head = (offset) =>
    Buffer.concat([box('ftyp', 'isom', words(512), 'isommp41'), box('moov', movie, track(offset))]);
  const frame = Buffer.alloc(bytes, 'filler that differs along its length ');
  return Buffer.concat([head(head(0).length + 8), box('mdat', frame)]);
}
