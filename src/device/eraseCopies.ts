import { deleteSetAsideDatabases } from './database';
import { sweepLeftovers } from './launch';

/** The rest of "Delete all data": what the device keeps besides the store. */
export async function eraseCopies(): Promise<void> {
  await deleteSetAsideDatabases();
  await sweepLeftovers();
}
