import type { ReactElement } from 'react';

import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame, type Labelled } from '@/ui/Field';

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
        <ChipGroup role="radiogroup" aria-label={frame.label}>
          {answers.map((answer) => (
            <Chip
              key={answer}
              role="radio"
              label={labelFor(answer)}
              selected={answer === value}
              onPress={() => onChange(answer)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    </Card>
  );
}
