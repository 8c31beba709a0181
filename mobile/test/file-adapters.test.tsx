// The phone's file and picker adapters, on Expo's own in-memory file system and strict stand-ins for the rest.
import { MOST_MEDIA_BYTES } from '@pet-care/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '@/lib/files';
import { AccessDenied, pickFile, pickPhotos } from '@/lib/pick';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const CANCELLED = { canceled: true, assets: null } as const;
const BYTES = new Uint8Array([37, 80, 68, 70]);

const filesUnder = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry.uri));

/** As a picker leaves it: a copy in the cache, with no size or dimensions that can be relied on. */
function picked(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return { uri: file.uri, name, width: 0, height: 0 };
}
const choosing = (...assets) => ({ canceled: false as const, assets }) as never;

/** A stand-in image's file holds its facts as JSON. Native images hold memory until released, and can't be used after. */
const unreleased = new Set();
function shared(members) {
  const object = { release: () => expect(unreleased.delete(object)).toBe(true) };
  for (const [name, member] of Object.entries(members)) {
    object[name] =
      typeof member === 'function' ? (...args) => (expect(unreleased).toContain(object), member(...args)) : member;
  }
  unreleased.add(object);
  return object;
}
function manipulate(uri) {
  let size;
  const context = shared({
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    async renderAsync() {
      const { width, height } = (size ??= JSON.parse(await new File(uri).text()));
      const saveAsync = async ({ format }) => picked('saved.jpg', JSON.stringify({ width, height, format }));
      return shared({ width, height, saveAsync });
    },
  });
  return context;
}
const factsOf = ({ bytes }) => JSON.parse(Buffer.from(bytes).toString());

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate as never);
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
});
afterEach(() => expect(unreleased.size).toBe(0));

test('a file is kept in the document directory, and removing it takes its shared copy too', async () => {
  expect(await files.names()).toEqual([]);
  await files.write('ann_1', BYTES, 'application/pdf');
  const uri = `${Paths.document.uri}media/ann_1`;
  expect([await files.names(), await files.address('ann_1'), filesUnder(Paths.cache)]).toEqual([['ann_1'], uri, []]);
  expect([await files.base64('ann_1'), await files.formPart('ann_1')]).toMatchObject(['JVBERg==', { uri }]);

  await files.share('ann_1', { name: 'Blood.pdf', type: 'application/pdf' });
  await files.share('ann_1', { name: 'Blood.pdf', type: 'application/pdf' });
  expect(shareAsync).toHaveBeenLastCalledWith(filesUnder(Paths.cache)[0], { mimeType: 'application/pdf' });
  await files.remove('ann_1');
  expect([filesUnder(Paths.document), filesUnder(Paths.cache)]).toEqual([[], []]);
});

test('a write that runs out of room leaves no half file', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function () {
    write.call(this, BYTES.subarray(0, 2));
    throw new Error('No space left on device');
  });
  await expect(files.write('ann_1', BYTES, 'application/pdf')).rejects.toThrow('No space');
  expect([await files.names(), filesUnder(Paths.cache)]).toEqual([[], []]);
});

test('photos become JPEGs of at most 2048 pixels, never enlarged, and their originals leave the cache', async () => {
  const photo = (name, width, height) => picked(name, JSON.stringify({ width, height, gps: '51.5,-0.1' }));
  const photos = [photo('a.heic', 3024, 4032), photo('b.jpg', 8000, 2000), photo('c.png', 640, 480)];
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue(choosing(...photos));
  expect((await pickPhotos('gallery', 3)).map(factsOf)).toEqual([
    { width: 1536, height: 2048, format: 'jpeg' },
    { width: 2048, height: 512, format: 'jpeg' },
    { width: 640, height: 480, format: 'jpeg' },
  ]);
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({ allowsMultipleSelection: true, selectionLimit: 3 });
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test("a photo that can't be decoded says so", async () => {
  jest.mocked(picker.launchCameraAsync).mockResolvedValue(choosing(picked('a.jpg', 'not a photo')));
  await expect(pickPhotos('camera', 1)).rejects.toThrow("can't be read");
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a denial is told from a cancel and from other failures', async () => {
  const failure = (code) => Object.assign(new Error(code), { code });
  jest.mocked(picker.launchCameraAsync).mockRejectedValueOnce(failure('ERR_USER_REJECTED_PERMISSIONS'));
  await expect(pickPhotos('camera', 1)).rejects.toBeInstanceOf(AccessDenied);
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  await expect(pickPhotos('camera', 1)).rejects.toBeInstanceOf(AccessDenied);
  expect(picker.launchCameraAsync).toHaveBeenCalledTimes(1);

  jest.mocked(picker.launchImageLibraryAsync).mockRejectedValueOnce(failure('ERR_FAILED_TO_READ_IMAGE'));
  await expect(pickPhotos('gallery', 1)).rejects.not.toBeInstanceOf(AccessDenied);
  jest.mocked(picker.launchImageLibraryAsync).mockResolvedValue(CANCELLED);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
  expect([await pickPhotos('gallery', 1), await pickFile()]).toEqual([[], []]);
});

test('a picked file is measured before it is read', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce(choosing(picked('Blood.pdf', BYTES)));
  expect(await pickFile()).toEqual([{ name: 'Blood.pdf', bytes: BYTES }]);

  const read = jest.spyOn(File.prototype, 'bytes');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce(choosing(picked('Big.pdf', new Uint8Array(MOST_MEDIA_BYTES + 1))));
  await expect(pickFile()).rejects.toThrow('over 5 MB');
  expect([read.mock.calls, filesUnder(Paths.cache)]).toEqual([[], []]);
});

test("an upload reaches React Native's networking as a form that names the file, and a download comes back as bytes", async () => {
  const sent = [];
  const replies = [
    { status: 200, responseText: '{"key":"1"}' },
    { status: 200, response: BYTES.buffer },
    { status: 404, response: new Uint8Array(Buffer.from('{"code":"not_found"}')).buffer },
  ];
  class Request {
    onloadend = null;
    headers = {};
    open() {}
    getAllResponseHeaders = () => '';
    setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
    send(body) {
      sent.push({ parts: body?.getParts(), headers: this.headers });
      Object.assign(this, replies.shift()).onloadend();
    }
  }
  Object.assign(globalThis, {
    XMLHttpRequest: Request,
    FormData: require('react-native/Libraries/Network/FormData').default,
  });
  const http = require('@/lib/http').createHttp('https://example.test');

  const file = await files.formPart('ann_1');
  expect(await http({ method: 'POST', path: '/media', file })).toEqual({ status: 200, body: { key: '1' } });
  expect(sent[0].parts).toMatchObject([{ fieldName: 'file', uri: await files.address('ann_1') }]);
  // Android refuses to send a form under any other type.
  expect(sent[0].headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
  const fetchFile = () => http({ method: 'GET', path: '/media/1', expectsBytes: true });
  expect([(await fetchFile()).body, (await fetchFile()).body]).toEqual([BYTES, { code: 'not_found' }]);
});
