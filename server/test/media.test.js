import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import sharp from 'sharp';

import {
  acceptedBooking,
  approvedProvider,
  DAY,
  eventually,
  launchServer,
  MINUTE,
  ok,
  operator,
  parentWithChildren,
  postMedia,
  refused,
  samplePdf,
  samplePhoto,
  sampleVideo,
  signIn,
  upload,
} from './support/index.js';

const server = await launchServer();
after(() => server.stop());

const MEGABYTE = 2 ** 20;
const provider = await approvedProvider(server);

const canvas = (width, height, background = 'red', channels = 3) =>
  sharp({ create: { width, height, channels, background } });
const noise = { type: 'gaussian', mean: 128, sigma: 40 };
const noisy = () => sharp({ create: { width: 200, height: 200, channels: 3, noise } });
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);
const storedCopyOf = async (bytes) => ok(provider.get(await upload(provider, bytes)));

async function rowsOf(url) {
  const id = url.split('/').at(-1);
  const count = (name, filter) => server.db.collection(name).countDocuments(filter);
  const files = [count('media', { _id: id }), count('fs.files', { _id: id })];
  return Promise.all([...files, count('fs.chunks', { files_id: id })]);
}
const purged = (url) => eventually(async () => String(await rowsOf(url)) === '0,0,0');

test('a photo is stored upright, without its location', async () => {
  const sideways = await canvas(80, 40)
    .composite([{ input: await canvas(40, 40, 'blue').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);

  const stored = sharp(await storedCopyOf(sideways));
  const { width, height, exif, orientation } = await stored.metadata();
  assert.deepEqual([width, height, exif, orientation], [40, 80, undefined, undefined]);
  const [red, , blue] = await stored.raw().toBuffer();
  assert.ok(blue > 200 && red < 50, 'the left half is now on top');
});

test('a large photo is scaled down, and a transparent one lies on white', async () => {
  const large = await storedCopyOf(await samplePhoto({ width: 4096, height: 1024 }));
  const { width, height } = await sharp(large).metadata();
  assert.deepEqual([width, height], [2048, 512]);

  const clear = await storedCopyOf(await canvas(8, 8, '#00000000', 4).png().toBuffer());
  assert.equal((await sharp(clear).raw().toBuffer())[0], 255);
});

test('the content decides the type, whatever the name', async () => {
  for (const [bytes, name, type] of [
    [samplePdf(), 'شهادة الإسعافات.jpg', 'application/pdf'],
    [await noisy().webp().toBuffer(), '../../notes.pdf', 'image/jpeg'],
    [sampleVideo({ seconds: 30.2 }), 'clip.txt', 'video/mp4'],
  ]) {
    const { headers } = await provider.get(await upload(provider, bytes, name));
    assert.equal(headers['content-type'], type);
    assert.equal(headers['x-content-type-options'], 'nosniff');
  }
});

test('a wrong or broken file is refused with its cause, and nothing is kept', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\0meta');
  const stranger = await signIn(server);
  for (const [bytes, code, words] of [
    [Buffer.alloc(0), 'file_empty', /empty/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'file_type', /not supported/],
    [await noisy().tiff().toBuffer(), 'file_type', /not supported/],
    [heic, 'file_heic', /HEIC/],
    [firstHalf(await noisy().jpeg().toBuffer()), 'image_damaged', /photo is damaged/],
    [firstHalf(await noisy().png().toBuffer()), 'image_damaged', /photo is damaged/],
    [firstHalf(await noisy().webp().toBuffer()), 'image_damaged', /photo is damaged/],
    [await canvas(4000, 3500).png().toBuffer(), 'image_too_large', /13 megapixels/],
    [firstHalf(samplePdf()), 'pdf_damaged', /PDF is damaged/],
    [firstHalf(sampleVideo()), 'video_damaged', /video is damaged/],
    [sampleVideo().subarray(0, 40), 'video_damaged', /video is damaged/],
    [sampleVideo({ seconds: 0 }), 'video_length_unknown', /length/],
    [sampleVideo({ seconds: 30.5 }), 'video_too_long', /30 seconds/],
  ]) {
    const { fields } = await refused(postMedia(stranger, bytes, 'photo.jpg'), 422, code);
    assert.match(fields.file, words);
  }
  assert.equal(await server.db.collection('media').countDocuments({ ownerId: stranger.id }), 0);
});

test('15 MB fit and a byte more does not', async () => {
  const bytes = 15 * MEGABYTE - sampleVideo({ bytes: 0 }).length;
  await upload(provider, sampleVideo({ bytes }));
  for (const more of [1, MEGABYTE]) {
    const call = postMedia(provider, sampleVideo({ bytes: bytes + more }));
    assert.match((await refused(call, 413, 'file_too_large')).message, /15 MB/);
  }
});

test('a malformed form is 422', async () => {
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([await samplePhoto()]));
  const raw = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  const typed = (type) => ({ raw, headers: { 'Content-Type': type } });
  for (const [body, options] of [
    [misnamed],
    [{ file: 'abc' }],
    [undefined, typed('multipart/form-data')],
    [undefined, typed('multipart/form-data; boundary=x')],
  ]) {
    await refused(provider.post('/media', body, options), 422, 'file_missing');
  }
});

test('byte ranges are exact, also across chunks', async () => {
  const video = sampleVideo({ bytes: 600_000 });
  const size = video.length;
  const url = await upload(provider, video);
  const ask = (range) => provider.get(url, { headers: { Range: `bytes=${range}` } });
  for (const [range, start, end] of [
    ['0-0', 0, 0],
    ['0-1', 0, 1],
    ['261000-261119', 261000, 261119],
    ['261119-522240', 261119, 522240],
    ['500000-', 500000, size - 1],
    ['-10', size - 10, size - 1],
    ['599999-999999', 599999, size - 1],
  ]) {
    const { status, headers, body } = await ask(range);
    assert.deepEqual([status, headers['content-range']], [206, `bytes ${start}-${end}/${size}`]);
    assert.ok(body.equals(video.subarray(start, end + 1)), range);
  }
  assert.ok((await ask('0-1,9-12')).body.equals(video));
  const beyond = await ask(`${size}-`);
  assert.deepEqual([beyond.status, beyond.headers['content-range']], [416, `bytes */${size}`]);
});

test('each kind of file is read by those it is meant for, directly or by link', async () => {
  const [parent, otherParent] = [
    await parentWithChildren(server),
    await parentWithChildren(server),
  ];
  const rival = await signIn(server);
  const people = { provider, parent, otherParent, rival, staff: await operator(server) };
  const { id, conversationId } = await acceptedBooking(parent, provider);
  await acceptedBooking(otherParent, provider, { start: server.clock.fromNow(300 * MINUTE) });
  const [loose, imageUrl, mediaUrl] = await Promise.all(
    [provider, parent, provider].map((who) => upload(who)),
  );
  await ok(parent.post(`/conversations/${conversationId}/messages`, { clientId: 'a', imageUrl }));
  await ok(provider.post('/stories', { mediaUrl, audienceBookingIds: [id] }));

  for (const [url, readers] of [
    [loose, ['provider']],
    [provider.profile.photoUrl, Object.keys(people)],
    [provider.qualification.fileUrl, ['provider', 'staff']],
    [imageUrl, ['provider', 'parent']],
    [mediaUrl, ['provider', 'parent']],
  ]) {
    await refused(server.get(url), 401);
    for (const [name, person] of Object.entries(people)) {
      const expected = readers.includes(name) ? 200 : 404;
      assert.equal((await person.get(url)).status, expected, name);
      assert.equal((await person.post(`${url}/link`)).status, expected, name);
    }
  }
  await refused(provider.patch('/profile', { photoUrl: imageUrl }), 422, 'file_unknown');
});

test('a link opens its own file for 5 minutes, and nothing else', async () => {
  const { fileUrl } = provider.qualification;
  const { url } = await ok(provider.post(`${fileUrl}/link`));
  assert.deepEqual(await ok(server.get(url)), samplePdf());
  await refused(server.get(url.replace(fileUrl, provider.profile.photoUrl)), 401, 'link_expired');
  await refused(server.get(`${fileUrl}/signed?token=${provider.token}`), 401);
  await refused(server.get('/profile', { token: url.split('=')[1] }), 401);
  await server.clock.advance(5 * MINUTE);
  await refused(server.get(url), 401, 'link_expired');
});

test('a replaced file is purged at once and an unused one after a day, with its bytes', async () => {
  const [unused, photoUrl] = [await upload(provider), await upload(provider)];
  await ok(provider.patch('/profile', { photoUrl }));
  await purged(provider.profile.photoUrl);
  assert.deepEqual(await rowsOf(unused), [1, 1, 1]);

  await server.clock.advance(DAY);
  await refused(provider.get(unused), 404);
  await purged(unused);
  await ok(provider.get(photoUrl));
});

test('an account holds at most 200 MB of unused uploads', async () => {
  const hoarder = await signIn(server);
  const _id = (await upload(hoarder)).split('/').at(-1);
  await server.db.collection('media').updateOne({ _id }, { $set: { size: 199 * MEGABYTE } });
  await upload(hoarder);
  await refused(postMedia(hoarder, sampleVideo({ bytes: MEGABYTE })), 409, 'too_many_uploads');
  await server.clock.advance(DAY);
  await upload(hoarder, sampleVideo({ bytes: MEGABYTE }));
});
