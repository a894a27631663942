import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Answer, Answers } from '@/domain/wear-log/pairing';
import type { Decided } from '@/domain/wear-log/plan';
import { Thumbnail } from '@/parts/item/ItemRow';
import { commaList } from '@/text/lists';
import { Card, Section, type ListRowProps } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { LongList } from '../LongList';
import { Question } from '../Question';
import { GarmentChoices, GarmentSearch, whichGarment } from './GarmentChoices';
import { loggedSummary, loggedTitle, targetLabel } from './nameText';
import type { LogPlan } from './useLogPlan';

interface NameListProps {
  plan: LogPlan;
  answers: Answers;
  onChange: (answers: Answers) => void;
  /** Drawn between the questions and the list. */
  children: ReactNode;
}

/** Asks about each unsure name in turn, and lists where the wears of every name go. */
export function NameList({ plan, answers, onChange, children }: NameListProps): ReactElement {
  const [open, setOpen] = useState<{ pairing: Decided; isSearching: boolean } | null>(null);
  const { pairings, garments } = plan;
  const unanswered = pairings.filter(
    ({ logged, match }) => !match && !answers.each.has(logged.key),
  );
  const unsure = unanswered.filter(({ likely }) => likely.length > 0);
  const [asked] = unsure;
  const unsureCount = unsure.length;
  const unknownCount = unanswered.length - unsureCount;

  const close = (): void => setOpen(null);
  const about = (pairing: Decided) => ({
    pairing,
    onSearch: () => setOpen({ pairing, isSearching: true }),
    onAnswer: (answer: Answer) => {
      onChange({ ...answers, each: new Map(answers.each).set(pairing.logged.key, answer) });
      close();
    },
  });

  function rowFor(pairing: Decided): ListRowProps {
    const { logged, target } = pairing;
    const photoId = typeof target === 'object' && target.photoId;
    const [title, detail] = [loggedTitle(logged), loggedSummary(logged)];
    const value = unsure.includes(pairing) ? t`Not sure` : targetLabel(pairing);
    return {
      ...{ title, detail, value },
      label: commaList(value ? [title, detail, value] : [title, detail]),
      leading: photoId && <Thumbnail item={{ photoId }} />,
      onPress: () => setOpen({ pairing, isSearching: false }),
    };
  }

  return (
    <>
      {asked && (
        <Section
          title={plural(unsureCount, { one: '# name to check', other: '# names to check' })}
          footnote={
            asked.target === 'new'
              ? t`Without an answer, it is added as a new garment.`
              : t`Without an answer, it is left out. You can import the file again later.`
          }
        >
          <Card>
            <Text variant="heading" aria-live="polite">
              {whichGarment(asked)}
            </Text>
            <GarmentChoices {...about(asked)} />
          </Card>
        </Section>
      )}
      {unknownCount > 0 && (
        <Question
          label={plural(unknownCount, {
            one: '# garment is not in your wardrobe',
            other: '# garments are not in your wardrobe',
          })}
          hint={t`A new garment waits for its photo. Its wears arrive when you save it.`}
          answers={['new', 'left-out']}
          labelFor={(rest) => (rest === 'new' ? t`Add as new` : t`Leave out`)}
          value={answers.rest}
          onChange={(rest) => onChange({ ...answers, rest })}
        />
      )}
      {children}
      <LongList
        title={t`Garments`}
        footnote={t`Tap a name to say which garment it is.`}
        entries={[
          ...pairings.filter(({ match }) => !match),
          ...pairings.filter(({ match }) => match),
        ]}
        shown={5}
        rowFor={rowFor}
      />
      {open?.isSearching === false && (
        <Sheet title={whichGarment(open.pairing)} onClose={close}>
          <GarmentChoices {...about(open.pairing)} />
        </Sheet>
      )}
      {open?.isSearching && (
        <GarmentSearch {...about(open.pairing)} garments={garments} onClose={close} />
      )}
    </>
  );
}
