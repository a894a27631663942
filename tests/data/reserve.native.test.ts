import { Directory, File, Paths } from 'expo-file-system';

import { RESERVE_FILE_BYTES } from '@/data/ports/reserve';
import { reserve } from '@/device/database/reserve';

const folder = new Directory(Paths.document, 'reserve');
const held = () => (folder.exists ? folder.list().map((file) => file.size) : []);

test('the reserve keeps what it got when storage runs out, grows later, and is given up whole', async () => {
  await reserve.hold(RESERVE_FILE_BYTES);
  await new File(folder, '1').write(new Uint8Array(7));
  const write = jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(reserve.hold(2.5 * RESERVE_FILE_BYTES)).rejects.toThrow('ENOSPC');
  expect(held()).toEqual([RESERVE_FILE_BYTES, 7]);
  write.mockRestore();

  await reserve.hold(2.5 * RESERVE_FILE_BYTES);
  expect(held()).toEqual(Array(3).fill(RESERVE_FILE_BYTES));
  await reserve.release();
  await reserve.release();
  expect(held()).toEqual([]);
});
