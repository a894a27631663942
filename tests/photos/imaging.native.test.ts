import { Directory, File, Paths } from 'expo-file-system';

import { editPhoto, preparePhoto } from '@/device/photo/imaging';

import { failureOf } from '../support/failures';
import {
  cutOutPng,
  describeJpeg,
  firstHalf,
  heicShell,
  locatedJpeg,
  orientedJpeg,
  quartered,
  UPRIGHT,
} from '../support/photos';
import { device } from './imageLibraries.native';

jest.mock('expo-image-manipulator', () => jest.requireActual<object>('./imageLibraries.native'));
jest.mock('react-native-nitro-image', () => jest.requireActual<object>('./imageLibraries.native'));

async function prepare(bytes: Buffer) {
  const file = new File(Paths.cache, 'picked');
  await file.write(bytes);
  return preparePhoto(file, 'coat.jpg');
}

afterEach(() => {
  device.isDiskFull = false;
  expect(device.liveBitmaps).toBe(0);
  expect(new Directory(Paths.cache, 'ImageManipulator').list()).toEqual([]);
});

test('orientation: a large photo is stored upright at 1600 and 300 pixels', async () => {
  const { full, thumb } = await prepare(await orientedJpeg(6, 1800, 2400));
  expect(await describeJpeg(full)).toMatchObject({
    format: 'jpeg',
    size: [1200, 1600],
    corners: UPRIGHT,
  });
  expect(await describeJpeg(thumb)).toMatchObject({ size: [300, 400], corners: UPRIGHT });
});

test('transparency: a black cut-out is stored on white', async () => {
  const { full } = await prepare(await cutOutPng());
  expect(await describeJpeg(full)).toMatchObject({
    center: 'black',
    corners: Array(4).fill('white'),
  });
});

test('location: neither stored file has metadata', async () => {
  const { full, thumb } = await prepare(await locatedJpeg());
  for (const jpeg of [full, thumb]) expect((await describeJpeg(jpeg)).hasMetadata).toBe(false);
});

test('not a photo: the message names the file', async () => {
  expect(await failureOf(prepare(firstHalf(await quartered().jpeg().toBuffer())))).toMatch(
    '“coat.jpg” is not',
  );
  expect(await failureOf(prepare(await heicShell()))).toMatch('“coat.jpg” is in HEIC format');
});

test('a copy cut short by a full disk is reported, not stored', async () => {
  device.isDiskFull = true;
  expect(await failureOf(prepare(await quartered().jpeg().toBuffer()))).toMatch('Storage is full');
});

test('an edit turns, then crops', async () => {
  const photo = await prepare(await quartered().jpeg().toBuffer());
  const edited = await editPhoto(photo, {
    quarterTurns: 1,
    crop: { x: 0.5, y: 0, width: 0.5, height: 1 },
  });
  expect(edited.fingerprint).toBe(photo.fingerprint);
  expect(await describeJpeg(edited.full)).toMatchObject({
    size: [160, 240],
    corners: ['red', 'red', 'green', 'green'],
  });
});
