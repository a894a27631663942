import { render, screen, userEvent } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { PickedPhoto } from '@/data/ports/photoPicker';
import { sweepLeftovers } from '@/device/launch';
import { pickPhotos } from '@/device/photo/picker';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';

import { failureOf } from '../support/failures';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-router', () => ({ usePathname: () => '/add-many', useIsFocused: () => true }));

const errand = { route: '/add-many' };
let copies = 0;

describe.each([
  {
    os: 'ios',
    permission: PERMISSIONS.IOS.CAMERA,
    folder: new Directory('file:///mock/tmp'),
    copyName: () => `0A1B2C3D-0000-4000-8000-${String((copies += 1)).padStart(12, '0')}.jpg`,
  },
  {
    os: 'android',
    permission: PERMISSIONS.ANDROID.CAMERA,
    folder: Paths.cache,
    copyName: () => `rn_image_picker_lib_temp_${(copies += 1)}.jpg`,
  },
] as const)('on $os', ({ os, permission, folder, copyName }) => {
  const onPicked = jest.fn<void, [PickedPhoto[]]>();
  const press = (name: string) => userEvent.press(screen.getByRole('button', { name }));

  function leave(...path: string[]): File {
    const file = new File(folder, ...path);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  function asset(fileName?: string): Asset {
    const { uri, name } = leave(copyName());
    return { uri, fileName: fileName ?? name };
  }

  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', os);
    jest.mocked(request).mockResolvedValue('granted');
  });

  test.each(['denied', 'blocked'] as const)(
    'acceptance check 11: a %s camera is explained with a Settings link, and the gallery works',
    async (status) => {
      const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
      jest.mocked(request).mockResolvedValue(status);
      jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset('coat.jpg')] });
      await render(<PhotoSourceButtons onPicked={onPicked} />);

      await press('Take photo');
      expect(await screen.findByRole('alert')).toHaveTextContent(/Camera permission is off/);
      expect(request).toHaveBeenCalledWith(permission);
      expect(launchCamera).not.toHaveBeenCalled();
      await userEvent.press(screen.getByRole('link', { name: /Settings/ }));
      expect(openSettings).toHaveBeenCalled();

      await press('Choose from gallery');
      expect(onPicked).toHaveBeenCalledWith([expect.objectContaining({ name: 'coat.jpg' })]);
      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  test('the camera opens after the form is saved, and again after each of many shots', async () => {
    const steps: string[] = [];
    const answers = [{ assets: [asset()] }, { assets: [asset()] }, { didCancel: true }];
    jest.mocked(launchCamera).mockImplementation(async () => {
      steps.push('camera');
      return answers.shift()!;
    });
    await render(
      <PhotoSourceButtons
        many
        onPicked={([photo]) => steps.push(photo!.name)}
        beforeCamera={async () => void steps.push('before')}
      />,
    );
    await press('Take photo');
    expect(steps).toEqual(['before', 'camera', 'Photo', 'camera', 'Photo', 'camera']);
  });

  test('a missing camera and a failed picker are explained', async () => {
    jest.mocked(request).mockResolvedValue('unavailable');
    expect(await failureOf(pickPhotos('camera', { errand }))).toMatch('No camera was found');
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'others', errorMessage: 'Busy' });
    expect(await failureOf(pickPhotos('gallery', { errand }))).toMatch(
      'The gallery gave no photo. Busy',
    );
  });

  test('a double tap opens one picker', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    await Promise.all([pickPhotos('gallery', { errand }), pickPhotos('gallery', { errand })]);
    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });

  test('a copy stays until it is released, and a spare one goes at once', async () => {
    const [picked, spare] = [asset(), leave(copyName())];
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [picked] });
    const result = await pickPhotos('gallery', { errand });
    expect([new File(picked.uri!).exists, spare.exists]).toEqual([true, false]);
    if (result.outcome === 'picked') await result.photos[0]!.release();
    expect(new File(picked.uri!).exists).toBe(false);
  });

  test('the launch sweep takes what a crash left, and nothing else', async () => {
    const halfPrepared = new File(Paths.cache, 'ImageManipulator', 'a.jpg');
    halfPrepared.create({ intermediates: true });
    const leftovers = [leave(copyName()), halfPrepared];
    if (os === 'ios') leftovers.push(leave('app.wardrobeinventory-Inbox', 'backup.zip'));
    const other = leave('model.tflite');
    await sweepLeftovers();
    expect(leftovers.filter((file) => file.exists)).toEqual([]);
    expect(other.exists).toBe(true);
  });
});
