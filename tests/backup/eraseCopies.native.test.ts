import { deleteOtherDatabases } from '@/device/database/database';
import { eraseCopies } from '@/device/files/eraseCopies';
import { eraseExports } from '@/device/files/files';
import { sweepLeftovers } from '@/device/launch';

import { failureOf } from '../support/failures';

jest.mock('@/device/database/database', () => ({ deleteOtherDatabases: jest.fn() }));
jest.mock('@/device/files/files', () => ({ eraseExports: jest.fn() }));
jest.mock('@/device/launch', () => ({ sweepLeftovers: jest.fn(async () => undefined) }));

test.each([
  ['an old database', deleteOtherDatabases, sweepLeftovers],
  ['a temporary file', sweepLeftovers, eraseExports],
  ['an export', eraseExports, deleteOtherDatabases],
])('%s that cannot be erased is reported, and the rest still goes', async (_, failing, other) => {
  jest.clearAllMocks();
  jest.mocked(failing).mockRejectedValueOnce(new Error('busy'));
  expect(await failureOf(eraseCopies())).toContain('some old copies of it could not be erased');
  expect(other).toHaveBeenCalledTimes(1);
  await expect(eraseCopies()).resolves.toBeUndefined();
});
