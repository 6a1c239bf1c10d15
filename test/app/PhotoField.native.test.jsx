import { act, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useForm } from 'react-hook-form';

import PhotoField from '../../mobile/components/media/PhotoField';
import Button from '../../mobile/components/ui/Button';
import { ServerError } from '../../mobile/lib/errors';
import { setRuntime } from '../../mobile/lib/runtime';
import { pressButton } from './support/pressButton';
import { renderWithProviders } from './support/render';

jest.mock('../../mobile/lib/server', () => ({}));
jest.mock('../../mobile/lib/shrinkPhoto', () => ({ shrinkPhoto: async (uri) => ({ uri }) }));
jest.mock('../../mobile/components/ui/showToast');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'camera.jpg' }) }));
    useEffect(() => onCameraReady(), [onCameraReady]);
    return null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

const getUrl = (uri) => `https://photos.test/${uri}`;
const mediaStore = { upload: jest.fn(), remove: jest.fn() };
const savePhotos = jest.fn();

function PhotoForm({ purpose = 'listing', urls = [] }) {
  const { control, handleSubmit } = useForm({ defaultValues: { photos: urls } });
  return (
    <>
      <PhotoField control={control} name="photos" maxCount={2} purpose={purpose} />
      <Button label="Save" onPress={() => handleSubmit(({ photos }) => savePhotos(photos))()} />
    </>
  );
}

function setGallerySelection(uris) {
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
}

function setCameraPermission(granted) {
  useCameraPermissions.mockReturnValue([null, async () => ({ granted })]);
}

async function expectSavedPhotos(uris) {
  await pressButton('Save');
  await waitFor(() => expect(savePhotos).toHaveBeenCalledWith(uris.map(getUrl)));
}

beforeEach(() => {
  jest.clearAllMocks();
  setRuntime({ services: { mediaStore } });
  mediaStore.upload.mockImplementation(async (uri) => getUrl(uri));
  setGallerySelection(['a.jpg']);
});

test('photos keep the order in which they were chosen, up to the limit', async () => {
  setGallerySelection(['a.jpg', 'b.jpg', 'c.jpg']);
  renderWithProviders(<PhotoForm />);
  await pressButton('Add photos');
  await expectSavedPhotos(['a.jpg', 'b.jpg']);
});

test('the form is not saved while an upload runs', async () => {
  mediaStore.upload.mockReturnValue(new Promise(() => {}));
  renderWithProviders(<PhotoForm />);
  await pressButton('Add photos');
  await pressButton('Save');
  expect(await screen.findByText(/isn't uploaded yet/)).toBeOnTheScreen();
  expect(savePhotos).not.toHaveBeenCalled();
});

test('a failed upload keeps its file for a retry', async () => {
  mediaStore.upload.mockRejectedValueOnce(new ServerError({ reason: 'offline' }));
  renderWithProviders(<PhotoForm />);
  await pressButton('Add photos');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  await pressButton('Try again');
  await expectSavedPhotos(['a.jpg']);
});

test('an upload that finishes after its removal is deleted', async () => {
  let finishUpload;
  mediaStore.upload.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  renderWithProviders(<PhotoForm />);
  await pressButton('Add photos');
  await pressButton('Remove photo');
  await act(async () => finishUpload(getUrl('a.jpg')));
  await expectSavedPhotos([]);
  expect(mediaStore.remove).toHaveBeenCalledWith(getUrl('a.jpg'));
});

test('removing a saved photo from the form leaves it in the store', async () => {
  renderWithProviders(<PhotoForm urls={[getUrl('saved.jpg')]} />);
  await pressButton('Photo 1');
  await pressButton('Remove photo');
  await expectSavedPhotos([]);
  expect(mediaStore.remove).not.toHaveBeenCalled();
});

test('a return photo is taken with the camera', async () => {
  setCameraPermission(true);
  renderWithProviders(<PhotoForm purpose="return" />);
  await pressButton('Take a photo');
  await pressButton('Capture');
  await expectSavedPhotos(['camera.jpg']);
});

test('a denied camera permission opens the gallery', async () => {
  setCameraPermission(false);
  renderWithProviders(<PhotoForm purpose="return" />);
  await pressButton('Take a photo');
  await expectSavedPhotos(['a.jpg']);
});
