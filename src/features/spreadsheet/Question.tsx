import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import { FieldFrame, type Labelled } from '@/ui/Field';
import { RadioGroup } from '@/ui/RadioGroup';

interface QuestionProps<Answer> extends Labelled {
  answers: readonly Answer[];
  labelFor: (answer: Answer) => string;
  value: Answer | null;
  onChange: (answer: Answer) => void;
}

/** Asks about something that the file leaves open. */
export function Question<Answer extends string>({
  answers,
  labelFor,
  value,
  onChange,
  ...frame
}: QuestionProps<Answer>): ReactElement {
  return (
    <Card>
      <FieldFrame {...frame}>
        <RadioGroup
          label={frame.label}
          options={answers}
          labelOf={labelFor}
          value={value}
          onChange={onChange}
        />
      </FieldFrame>
    </Card>
  );
}
