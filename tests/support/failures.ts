import type { FieldMessages, InvalidInput } from '@/domain/errors';
import { describeFailure, describeFields } from '@/text/failures';

type Work = Promise<unknown> | (() => unknown);

async function thrownBy(work: Work): Promise<unknown> {
  try {
    await (typeof work === 'function' ? work() : work);
  } catch (error) {
    return error;
  }
  throw new Error('Expected a failure, but the work succeeded.');
}

/** What the user reads when the work fails. Work that succeeds fails the test. */
export async function failureOf(work: Work): Promise<string> {
  return describeFailure(await thrownBy(work));
}

/** What the user reads beside each refused field. */
export async function refusedFields(work: Work): Promise<FieldMessages> {
  return describeFields(((await thrownBy(work)) as InvalidInput).fields);
}
