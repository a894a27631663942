import { deleteOtherDatabases } from '@/device/database';
import { eraseCopies } from '@/device/eraseCopies';
import { sweepLeftovers } from '@/device/launch';

jest.mock('@/device/database', () => ({ deleteOtherDatabases: jest.fn() }));
jest.mock('@/device/launch', () => ({ sweepLeftovers: jest.fn() }));

test.each([
  ['an old database', deleteOtherDatabases, sweepLeftovers],
  ['a temporary file', sweepLeftovers, deleteOtherDatabases],
])('%s that cannot be erased is reported, and the rest still goes', async (_, failing, other) => {
  jest.clearAllMocks();
  jest.mocked(failing).mockRejectedValueOnce(new Error('busy'));
  await expect(eraseCopies()).rejects.toThrow('some old copies of it could not be erased');
  expect(other).toHaveBeenCalledTimes(1);
  await expect(eraseCopies()).resolves.toBeUndefined();
});
