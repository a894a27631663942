import { t } from '@lingui/core/macro';

import { problemOf, type FieldMessages } from '@/domain/errors';
import type { FieldProblems, GeneralProblem, Problem } from '@/domain/problems/problem';

import { INPUT_TEXTS } from './problems/input';
import { RECORD_TEXTS } from './problems/record';
import { SPREADSHEET_TEXTS } from './problems/spreadsheet';
import { textFrom, type Texts } from './problems/texts';

const GENERAL_TEXTS: Texts<GeneralProblem> = {
  unexpected: ({ detail }) => t`Something went wrong: ${detail}`,
  'invalid-input': ({ fields }) => Object.values(fields).map(describeProblem).join(' '),
  'adding-stopped': ({ fileName, reason }) => {
    const why = describeProblem(reason);
    return t`Adding stopped at “${fileName}”. ${why}`;
  },
  worded: ({ text }) => text,
};

const TEXTS: Texts<Problem> = {
  ...GENERAL_TEXTS,
  ...INPUT_TEXTS,
  ...RECORD_TEXTS,
  ...SPREADSHEET_TEXTS,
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
