import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {photoPicker} from './photoPicker';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {PictureDir: '/pictures'},
    ls: async () => ['image-1.jpg', 'other.jpg'],
    unlink: jest.fn(),
  },
}));
jest.mock('react-native-image-crop-picker', () => ({
  openCamera: async () => ({path: 'file:///pictures/resized.jpg'}),
}));
jest.mock('./crashReporter', () => ({crashReporter: {reportError: jest.fn()}}));
jest.mock('./files', () => ({moveToTemporaryStorage: jest.fn()}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test("on Android, taking a photo removes only the camera's originals", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await photoPicker.pickPhoto('camera');

  expect(jest.mocked(BlobUtil.fs.unlink).mock.calls).toEqual([
    ['/pictures/image-1.jpg'],
  ]);
});

test('on iOS, taking a photo removes no picture', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await photoPicker.pickPhoto('camera');

  expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
});
