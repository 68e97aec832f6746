const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

const SIGNATURES = {
  pdf: /^%PDF/,
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
};

const textOf = (bytes) => String.fromCharCode(...bytes);
const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** One of SIGNATURES, or nothing. */
export const formatOf = (bytes) =>
  Object.keys(SIGNATURES).find((name) => SIGNATURES[name].test(textOf(bytes.subarray(0, 12))));

// The headers may hold a thumbnail with an end marker of its own, and a video may follow the end.
function jpegHasEnd(bytes) {
  let at = 2;
  while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
    at += bytes[at + 1] === MARKER ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3];
  }
  for (
    at = bytes.indexOf(MARKER, at || bytes.length);
    at >= 0;
    at = bytes.indexOf(MARKER, at + 1)
  ) {
    if (bytes[at + 1] === END_OF_IMAGE) return true;
  }
  return false;
}

function pngHasEnd(bytes) {
  const chunks = viewOf(bytes);
  for (let at = 8; at + 12 <= bytes.length; at += 12 + chunks.getUint32(at)) {
    if (textOf(bytes.subarray(at + 4, at + 8)) === 'IEND') return true;
  }
  return false;
}

// The picture is in the box `mdat`. A size of 1 stands for a 64-bit size, and 0 for "all the rest".
function heicHasEnd(bytes) {
  const boxes = viewOf(bytes);
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = boxes.getUint32(at);
    const size = stated === 1 ? boxes.getUint32(at + 12) : stated;
    if (textOf(bytes.subarray(at + 4, at + 8)) === 'mdat') return at + size <= bytes.length;
    at += Math.max(size, 8);
  }
  return false;
}

const END_FINDERS = { jpeg: jpegHasEnd, png: pngHasEnd, heic: heicHasEnd };

/** Decoders draw what there is of such a photo, and once resized it would look whole to the server. */
export const isCutShort = (bytes) => END_FINDERS[formatOf(bytes)]?.(bytes) === false;
