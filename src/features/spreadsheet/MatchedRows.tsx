import { plural, t } from '@lingui/core/macro';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactElement } from 'react';

import type { Garment } from '@/domain/matching/garment';
import { isLonePhoto } from '@/domain/spreadsheet/updates/known';
import type { Pairing } from '@/domain/spreadsheet/updates/pairing';
import {
  answerFor,
  isChange,
  type ImportAnswers,
  type ImportPlan,
  type RowAnswer,
} from '@/domain/spreadsheet/updates/plan';
import type { Arrival } from '@/domain/waiting/entry';
import { Tick } from '@/parts/fields/SearchSheet';
import { Thumbnail } from '@/parts/item/ItemRow';
import { useFormat } from '@/state/locale';
import { commaList, quotedNames } from '@/text/lists';
import { List, ListRow, type ListRowProps } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { LongList } from './LongList';
import { arrivalSummary, rowTitle } from './previewText';
import { Question } from './Question';
import { changeLines, garmentName } from './updateText';

const MOST_OFFERED = 20;

export function garmentRow(garment: Garment, detail: string): ListRowProps {
  const { photoId } = garment;
  const title = garmentName(garment);
  const leading = photoId !== null && <Thumbnail item={{ photoId }} />;
  return { title, detail, label: commaList([title, detail]), leading };
}

function answerLabel(answer: RowAnswer): string {
  if (answer === null) return t`Left out`;
  return answer === 'new' ? t`New garment` : t`Already here`;
}

function repeatsLabel(choice: ImportAnswers['repeats']): string {
  if (choice === 'update') return t`Update them`;
  return choice === 'skip' ? t`Skip them` : t`Add them again`;
}

interface WhichGarmentProps {
  pairing: Pairing;
  answer: RowAnswer;
  /** The garments that other rows have. */
  takenIds: ReadonlySet<string>;
  onAnswer: (answer: RowAnswer) => void;
  onClose: () => void;
}

function WhichGarment({
  pairing,
  answer,
  takenIds,
  onAnswer,
  onClose,
}: WhichGarmentProps): ReactElement {
  const format = useFormat();
  const { row, garment, rivals } = pairing;
  const choice = (value: RowAnswer) => ({
    trailing: value === answer && <Tick />,
    onPress: () => onAnswer(value),
  });
  const offered = garment
    ? [garment]
    : rivals.filter(({ id }) => id === answer || !takenIds.has(id));
  const [name, number] = [row.item.name, row.number];
  // A row counts all wears and a garment only the earlier ones, so the two cannot be compared.
  const summary = (one: Arrival): string => arrivalSummary({ ...one, earlierWears: 0 }, format);
  return (
    <Sheet
      title={name ? t`Which garment is “${name}”?` : t`Which garment is in row ${number}?`}
      onClose={onClose}
    >
      <Text variant="detail" tone="muted">
        {summary(row.item)}
      </Text>
      <List>
        {offered.slice(0, MOST_OFFERED).map((one) => (
          <ListRow key={one.id} {...garmentRow(one, summary(one))} {...choice(one.id)} />
        ))}
        <ListRow title={t`A new garment`} {...choice('new')} />
        <ListRow title={t`Leave this row out`} {...choice(null)} />
      </List>
    </Sheet>
  );
}

interface MatchedRowsProps {
  plan: ImportPlan & { pairings: Pairing[] };
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

/** The rows whose garments are here already: what would change, and what is left to decide. */
export function MatchedRows({ plan, answers, onChange }: MatchedRowsProps): ReactElement {
  const format = useFormat();
  const [openNumber, setOpen] = useState<number | null>(null);
  const { pairings, updates, extraTags } = plan;
  const open = pairings.find(({ row }) => row.number === openNumber);
  const changes = updates.filter(isChange);
  const unsure = pairings.filter(
    ({ row, garment, rivals }) =>
      rivals.length > 0 ||
      (garment && answers.rows.has(row.number) && answers.rows.get(row.number) !== garment.id),
  );
  const repeatCount = pairings.filter(({ garment }) => garment && !isLonePhoto(garment)).length;
  const conflictCount = updates.filter((update) => update.hasConflict).length;
  const [changeCount, unsureCount] = [changes.length, unsure.length];
  const tagNames = quotedNames(extraTags);
  return (
    <>
      {repeatCount > 0 && (
        <Question
          label={plural(repeatCount, {
            one: '# row is already in your wardrobe or waiting',
            other: '# rows are already in your wardrobe or waiting',
          })}
          hint={
            answers.repeats !== 'update'
              ? undefined
              : changeCount > 0
                ? t`An empty cell erases nothing.`
                : t`There is nothing to update.`
          }
          answers={['update', 'skip', 'add']}
          labelFor={repeatsLabel}
          value={answers.repeats}
          onChange={(repeats) => onChange({ ...answers, repeats })}
        />
      )}
      {conflictCount > 0 && (
        <Question
          label={plural(conflictCount, {
            one: '# row differs from what you set in the app',
            other: '# rows differ from what you set in the app',
          })}
          answers={['app', 'sheet']}
          labelFor={(winner) => (winner === 'app' ? t`Keep my changes` : t`Use the spreadsheet`)}
          value={answers.winner}
          onChange={(winner) => onChange({ ...answers, winner })}
        />
      )}
      <LongList
        title={plural(changeCount, {
          one: '# garment will change',
          other: '# garments will change',
        })}
        footnote={t`Tap one if its row means another garment.`}
        entries={changes}
        shown={5}
        rowFor={(update) => ({
          ...garmentRow(update.garment, changeLines(update, format).join('\n')),
          onPress: () => setOpen(update.row.number),
        })}
      />
      {extraTags.length > 0 && (
        <Notice
          icon={Tags}
          message={t`The free plan has no room for more tags, so your saved items will not get ${tagNames}.`}
        />
      )}
      <LongList
        title={plural(unsureCount, {
          one: '# row may be here already',
          other: '# rows may be here already',
        })}
        footnote={t`Tap a row to say which garment it is.`}
        entries={unsure}
        shown={5}
        rowFor={(pairing) => ({
          title: rowTitle(pairing.row),
          detail: arrivalSummary(pairing.row.item, format),
          value: answerLabel(answerFor(pairing, answers)),
          onPress: () => setOpen(pairing.row.number),
        })}
      />
      {open && (
        <WhichGarment
          pairing={open}
          answer={answerFor(open, answers)}
          takenIds={new Set(updates.map(({ garment }) => garment.id))}
          onAnswer={(answer) => {
            onChange({ ...answers, rows: new Map(answers.rows).set(open.row.number, answer) });
            setOpen(null);
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
