import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { Video } from 'react-native-compressor';

import { press, renderScreen } from '../../../test/render';
import { FilePicker } from './FilePicker';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Video: { compress: jest.fn() } }));
jest.mock('../../services/media/localFiles', () => ({
  sizeOf: async (uri) => (uri.includes('huge') ? 16 : 7) * 2 ** 20,
}));

const ORIGINAL = 'file:///cache/original.mov';
const onPicked = jest.fn();

beforeEach(() => jest.clearAllMocks());

async function chooseVideo(duration, compressed) {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: ORIGINAL, type: 'video', duration }],
  });
  Video.compress.mockResolvedValue(compressed);
  await renderScreen(<FilePicker videos onPicked={onPicked} />);
  await press('Library');
}

test('a denied camera is explained, with a link to Settings, and opens once allowed', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderScreen(<FilePicker onPicked={onPicked} />);
  await press('Camera');
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await press('Camera');
  await screen.findByRole('button', { name: 'Take photo' });
  expect(screen.queryByText('Camera access is off')).toBeNull();
});

test('denied photo access is explained in Arabic too; Android needs none', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ assets: null });
  await renderScreen(<FilePicker pdfs onPicked={onPicked} />, { language: 'ar' });
  await press('المعرض');
  if (Platform.OS === 'android') {
    expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    return expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  }
  await screen.findByText('الوصول إلى الصور متوقف');
  await press('فتح الإعدادات');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a video of 30 s is handed on compressed', async () => {
  await chooseVideo(30_200, 'file:///cache/small.mp4');
  expect(onPicked).toHaveBeenCalledWith({ kind: 'video', uri: 'file:///cache/small.mp4' });
});

test.each([
  [31_000, 'file:///cache/small.mp4', /up to 30 seconds/],
  [20_000, 'file:///cache/huge.mp4', /larger than 15 MB/],
  [20_000, ORIGINAL, /could not be compressed/],
])('a video of %i ms that compresses to %s is refused', async (duration, compressed, reason) => {
  await chooseVideo(duration, compressed);
  await screen.findByText(reason);
  expect(onPicked).not.toHaveBeenCalled();
});
