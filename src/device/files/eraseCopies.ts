import { UnfinishedDeletion } from '@/data/deleteAllData';

import { deleteOtherDatabases } from '../database/database';
import { sweepLeftovers } from '../launch';
import { eraseExports } from './files';

/** The rest of "Delete all data": what the device keeps besides the store. */
export async function eraseCopies(): Promise<void> {
  const outcomes = await Promise.allSettled([
    deleteOtherDatabases(),
    sweepLeftovers().finally(eraseExports),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw new UnfinishedDeletion('copies', failure.reason);
}
