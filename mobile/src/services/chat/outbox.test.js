import AsyncStorage from '@react-native-async-storage/async-storage';

import { memorySocket } from '../../../test/memorySocket';
import { NO_REPLY, serve } from '../../../test/memoryServer';
import { useOutboxStore } from '../../stores/outbox';
import { endSession, keepTokens } from '../../stores/session';
import { keepSocketOpen } from '../socket';
import { queueMessage, resendMessage, runOutbox } from './outbox';

const mockDisk = new Set();
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create = () => mockDisk.add(this.uri);
    copy = async (target) => mockDisk.add(target.uri);
    delete = () => mockDisk.forEach((uri) => uri.startsWith(this.uri) && mockDisk.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

const PHOTO = { uri: 'file:///cache/photo.jpg', ratio: 1.5 };
const entries = () => useOutboxStore.getState().entries;
const keptPhotos = () => [...mockDisk].filter((uri) => uri.endsWith('.jpg'));
const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const signInAs = (id) => keepTokens({ accessToken: 'access', refreshToken: 'refresh' }, id);

let offered;
let stops;

/** Plays the server. `reply(payload)` may return a refusal, or throw to lose the ack. */
function answerWith(reply = () => {}) {
  memorySocket.answer = (event, payload) => {
    offered.push(payload);
    const error = reply(payload);
    return error ? { error } : { message: { ...payload, id: payload.clientId } };
  };
}

const offeredTexts = () => offered.map(({ text }) => text);

function loseAck() {
  throw new Error('No ack');
}

async function launch() {
  stops = [runOutbox(), keepSocketOpen()];
  await pass();
}

/** Only what was stored is left. */
function quit() {
  stops.splice(0).forEach((stop) => stop());
  useOutboxStore.setState({ entries: [] });
}

async function write(text, { to = 'chat-1', photo } = {}) {
  await queueMessage(to, { text, photo });
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  [offered, stops] = [[], []];
  answerWith();
  await signInAs('session-1');
});

afterEach(() => {
  quit();
  jest.useRealTimers();
});

test('after a lost ack and a restart, the queue goes out in order under the same ids', async () => {
  answerWith(loseAck);
  await launch();
  await write('one');
  memorySocket.disconnect();
  await write('two');
  jest.setSystemTime(Date.now() - 3_600_000);
  await write('three');
  quit();

  answerWith();
  await launch();
  expect(offeredTexts()).toEqual(['one', 'one', 'two', 'three']);
  expect(offered[1].clientId).toBe(offered[0].clientId);
  quit();
  await launch();
  expect(offered).toHaveLength(4);
});

test('the pauses double up to 30 s, and hold up only that conversation', async () => {
  const times = [];
  answerWith(({ text }) => {
    if (text !== 'stuck') return undefined;
    times.push(Date.now());
    return { status: 503, code: 'unavailable', message: 'Try again' };
  });
  await launch();
  await write('stuck');
  await write('elsewhere', { to: 'chat-2' });
  await pass(91_000);

  const pauses = times.slice(1).map((time, index) => (time - times[index]) / 1000);
  expect(pauses).toEqual([1, 2, 4, 8, 16, 30, 30]);
  expect(entries().map(({ text }) => text)).toEqual(['stuck']);
});

test('a refused message keeps its reason, lets the next one pass and can be sent again', async () => {
  const closed = { status: 409, code: 'chat_read_only', message: 'This chat has closed' };
  answerWith(({ text }) => text === 'refused' && closed);
  await write('refused');
  await write('next');
  await launch();
  quit();
  await launch();
  expect(offeredTexts()).toEqual(['refused', 'next']);
  expect(entries()).toMatchObject([{ text: 'refused', failure: 'This chat has closed' }]);

  answerWith();
  await resendMessage(entries()[0]);
  await pass();
  expect(entries()).toEqual([]);
});

test('a photo is kept until it is sent, and uploaded again only if the server dropped it', async () => {
  const uploads = [NO_REPLY, '/media/first', '/media/second'];
  serve({
    'POST /media': () => {
      const url = uploads.shift();
      if (url === NO_REPLY) throw url;
      return { url };
    },
  });
  await write('photo', { photo: PHOTO });
  await write('after');
  answerWith(loseAck);
  await launch();
  await pass(1000);
  quit();
  expect(keptPhotos()).toHaveLength(1);

  const gone = { status: 422, code: 'file_unknown', message: 'Upload it again' };
  answerWith(({ imageUrl }) => imageUrl === '/media/first' && gone);
  await launch();
  await pass(1000);
  const sent = offered.map(({ imageUrl, text }) => imageUrl ?? text);
  expect(sent).toEqual(['/media/first', '/media/first', '/media/second', 'after']);
  expect(keptPhotos()).toEqual([]);
});

test('signing out wipes the queue and its photos', async () => {
  await write('private words', { photo: PHOTO });
  await endSession();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('private words');
  expect([keptPhotos(), entries()]).toEqual([[], []]);

  await signInAs('session-2');
  await launch();
  expect(offered).toEqual([]);
});
