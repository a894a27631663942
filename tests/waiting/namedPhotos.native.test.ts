import { File, Paths } from 'expo-file-system';

import { preparePhoto } from '@/device/photo/imaging';
import { pickNamedPhotos } from '@/device/photo/namedPhotos';

jest.mock('@/device/photo/imaging', () => ({ preparePhoto: jest.fn() }));

const answer = (result: File[] | null) =>
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: !result } as never);

test('on iOS, photos from Files keep their names and their copies are deleted', async () => {
  const copy = new File(Paths.cache, 'linen shirt.jpg');
  copy.create();
  answer([copy]);
  const [photo] = (await pickNamedPhotos?.()) ?? [];
  await photo?.prepare();
  expect(photo?.name).toBe('linen shirt.jpg');
  expect(preparePhoto).toHaveBeenCalledWith(copy, 'linen shirt.jpg');
  await photo?.release();
  expect(copy.exists).toBe(false);
});

test('cancelling picks nothing', async () => {
  answer(null);
  expect(await pickNamedPhotos?.()).toEqual([]);
});
