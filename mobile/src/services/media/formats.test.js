import { formatOf, isCutShort } from './formats';

const bytesOf = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

// The JPEG's header holds a thumbnail's end marker.
const PHOTOS = {
  jpeg: '\xff\xd8\xff\xe1\0\x06\xff\xd8\xff\xd9\xff\xda\0\x02pixels\xff\0pixels\xff\xd9',
  png: '\x89PNG\r\n\x1a\n\0\0\0\x04IDATIENDsum.\0\0\0\0IENDsum.',
  heic: '\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x01mdat\0\0\0\0\0\0\0\x16pixels',
};

test.each(Object.entries(PHOTOS))('a %s is whole only with its last byte', (format, text) => {
  expect(formatOf(bytesOf(text))).toBe(format);
  expect(isCutShort(bytesOf(text))).toBe(false);
  expect(isCutShort(bytesOf(`${text}the video of a motion photo\xff\xda`))).toBe(false);
  for (let length = 12; length < text.length; length += 1) {
    expect([length, isCutShort(bytesOf(text.slice(0, length)))]).toEqual([length, true]);
  }
});
