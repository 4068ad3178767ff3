import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { openNewShift, openSavedShift, saveAndReadShift } from '@test/actions/shiftEditor';
import { buildDatedShift, buildShift } from '@test/builders/shifts';
import { launchApp, restartApp } from '@test/renderApp';
import { createOpenServices } from '@test/testServices';
import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createFakeFiles } from '../../dev/files.fake';

const SHIFT_ROW = /^Mon, Mar 15/;

async function renderShiftWithPhoto() {
  const shifts = [buildDatedShift('2027-03-15', { photoCount: 1 })];
  return launchApp(await createOpenServices({ shifts }));
}

it('stores a camera photo under its id and no other file', async () => {
  const services = await openSavedShift();

  await pressControl(/^Add a photo/);
  await pressControl('Take photo');

  const { photos } = await saveAndReadShift(services);
  expect([...services.files.contents.keys()]).toEqual([
    services.files.getDocumentUri(`photos/1/${photos[0].id}.jpg`),
  ]);
});

it('disables the shutter when the camera cannot start', async () => {
  const { photoCapture } = await openSavedShift();
  await pressControl(/^Add a photo/);

  await flushUpdates(screen.UNSAFE_getByType(photoCapture.CameraPreview).props.onError);

  expect(screen.getByLabelText('Take photo')).toBeDisabled();
});

describe('a denied camera permission', () => {
  let services;

  beforeEach(async () => {
    services = await openSavedShift();
    services.photoCapture.requestCameraPermission.mockResolvedValue(false);
    await pressControl(/^Add a photo/);
  });

  it('is explained', () => {
    expect(screen.getByText(/^Shiftjar needs the camera/)).toBeOnTheScreen();
  });

  it('leads to the system settings', async () => {
    await pressControl('Open phone settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

it('adds the readable image of two and reports the other', async () => {
  const { photoCapture } = await openSavedShift();
  photoCapture.pickImages.mockResolvedValue([
    photoCapture.createSourceImage(),
    photoCapture.createSourceImage(),
  ]);
  photoCapture.decodeImage.mockRejectedValueOnce(new Error('not an image'));

  await pressControl('Choose from your photos');

  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(/^A photo couldn’t be added/)).toBeOnTheScreen();
});

it('shows a photo after the document directory changes', async () => {
  const services = await renderShiftWithPhoto();
  const [[uri, bytes]] = services.files.contents;
  const files = createFakeFiles('file:///updated');
  const movedUri = uri.replace('file:///container', 'file:///updated');
  files.writeBytes(movedUri, bytes);

  await restartApp({ ...services, files });
  await pressControl(SHIFT_ROW);

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: movedUri });
});

it('opens the paywall instead of the camera on the free tier', async () => {
  await openNewShift({ tier: 'free' });

  await pressControl(/^Add a photo/);

  expect(screen.getByLabelText(/^Try 7 days/)).toBeOnTheScreen();
});

it.each([
  [
    1,
    'an edit that added another is abandoned',
    ['Choose from your photos', 'Close', 'Discard changes'],
  ],
  [
    1,
    'its deletion is abandoned',
    ['Photo 1 of 1', 'Delete photo', 'Delete', 'Close', 'Discard changes'],
  ],
  [0, 'its deletion is saved', ['Photo 1 of 1', 'Delete photo', 'Delete', 'Save shift']],
  [0, 'the shift is deleted', ['Delete shift', 'Delete']],
])(
  'leaves %i files of a shift with one photo when %s',
  async (expectedCount, _description, labels) => {
    const services = await renderShiftWithPhoto();
    await pressControl(SHIFT_ROW);

    for (const label of labels) await pressControl(label);

    expect(services.files.contents.size).toBe(expectedCount);
  },
);

describe('an edit that the system interrupts', () => {
  async function interruptInBackground(services) {
    await enterText('Cash tips', '55');
    await flushUpdates(() => services.lifecycle.setStatus('background'));
    await restartApp(services, () => services.lifecycle.setStatus('active'));
  }

  it('returns with its text, its photo and the image that was being picked', async () => {
    const services = await openNewShift();
    const { photoCapture, files } = services;
    await enterText('Cash tips', '42');
    await pressControl('Choose from your photos');
    photoCapture.pickImages.mockReturnValue(new Promise(() => {}));
    await pressControl('Choose from your photos');

    await restartApp(services);
    photoCapture.getPendingImages.mockResolvedValue([photoCapture.createSourceImage()]);
    await pressControl('Continue editing');

    expect(await saveAndReadShift(services)).toMatchObject({
      cashTipsCents: 4200,
      photos: [{}, {}],
    });
    expect(files.contents.size).toBe(2);
  });

  it('is saved as an edit of the stored shift', async () => {
    const services = await openSavedShift({ cashTipsCents: 4000 });
    await interruptInBackground(services);

    await pressControl('Continue editing');

    expect(await saveAndReadShift(services)).toMatchObject({
      createdAtMs: buildShift().createdAtMs,
      history: [{ field: 'cashTipsCents', oldValue: '4000', newValue: '5500' }],
    });
  });

  it('is no longer offered after it is discarded', async () => {
    await interruptInBackground(await openNewShift());

    await pressControl('Continue editing');
    await pressControl('Close');
    await pressControl('Discard changes');

    expect(screen.queryByLabelText('Continue editing')).toBeNull();
  });
});
