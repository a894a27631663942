import { t } from '@lingui/core/macro';

import { problemOf, type FieldMessages } from '@/domain/errors';
import type { FieldProblems, GeneralProblem, Problem } from '@/domain/problems/problem';

import { shownFileName } from './fileName';
import { BACKUP_TEXTS } from './problems/backup';
import { BILLING_TEXTS } from './problems/billing';
import { INPUT_TEXTS } from './problems/input';
import { PHOTO_TEXTS } from './problems/photo';
import { RECORD_TEXTS } from './problems/record';
import { SPREADSHEET_TEXTS } from './problems/spreadsheet';
import { STORAGE_TEXTS } from './problems/storage';
import { textFrom, type Texts } from './problems/texts';

const GENERAL_TEXTS: Texts<GeneralProblem> = {
  unexpected: ({ detail }) => t`Something went wrong: ${detail}`,
  'invalid-input': ({ fields }) => Object.values(fields).map(describeProblem).join(' '),
  'adding-stopped': ({ fileName, reason }) => {
    const name = shownFileName(fileName);
    const why = describeProblem(reason);
    return t`Adding stopped at “${name}”. ${why}`;
  },
};

const TEXTS: Texts<Problem> = {
  ...GENERAL_TEXTS,
  ...BACKUP_TEXTS,
  ...BILLING_TEXTS,
  ...INPUT_TEXTS,
  ...PHOTO_TEXTS,
  ...RECORD_TEXTS,
  ...SPREADSHEET_TEXTS,
  ...STORAGE_TEXTS,
};

export function describeProblem(problem: Problem): string {
  return textFrom(TEXTS, problem);
}

/** Words anything that was thrown. */
export function describeFailure(error: unknown): string {
  return describeProblem(problemOf(error));
}

export function describeFields(fields: FieldProblems): FieldMessages {
  return Object.fromEntries(
    Object.entries(fields).map(([field, problem]) => [field, describeProblem(problem)]),
  );
}
