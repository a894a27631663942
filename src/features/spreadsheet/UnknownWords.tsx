import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { ArchiveReason, Availability } from '@/domain/item/choices';
import { isGarmentField, type SheetField } from '@/domain/spreadsheet/fields';
import {
  meaningsFor,
  type UnknownWord,
  type WordMeanings,
} from '@/domain/spreadsheet/unknownWords';
import { ChoiceSheet } from '@/parts/fields/ChoiceSheet';
import { columnLabel, SHEET_WORDS } from '@/text/sheetWords';

import { LongList } from './LongList';
import { clipped } from './previewText';

function meaningLabel(field: SheetField, meaning: string | null): string {
  if (meaning === null) return t`Left out`;
  if (isGarmentField(field)) return SHEET_WORDS.value(field, meaning);
  if (field === 'availability') return SHEET_WORDS.availability(meaning as Availability);
  return SHEET_WORDS.status(meaning === 'active' ? null : (meaning as ArchiveReason));
}

const quoted = (text: string): string => t`“${text}”`;
const question = (word: string): string => t`What does “${word}” mean?`;

interface UnknownWordsProps {
  words: readonly UnknownWord[];
  meanings: WordMeanings;
  onChange: (meanings: WordMeanings) => void;
}

/** Asks once about each word that the app does not know, however many rows have it. */
export function UnknownWords({ words, meanings, onChange }: UnknownWordsProps): ReactElement {
  const [open, setOpen] = useState<UnknownWord | null>(null);
  const wordCount = words.length;
  return (
    <>
      <LongList
        title={plural(wordCount, { one: '# unknown word', other: '# unknown words' })}
        footnote={t`Tap a word to say what it means in all its rows.`}
        entries={words}
        shown={5}
        rowFor={(unknown) => {
          const { key, field, word, rowCount } = unknown;
          const column = columnLabel(field);
          return {
            title: quoted(clipped(word)),
            detail: plural(rowCount, { one: `${column}, # row`, other: `${column}, # rows` }),
            value: meaningLabel(field, meanings.get(key) ?? null),
            onPress: () => setOpen(unknown),
          };
        }}
      />
      {open && (
        <ChoiceSheet
          title={question(clipped(open.word))}
          options={[...meaningsFor(open.field), null].map((value) => ({
            value,
            label: meaningLabel(open.field, value),
          }))}
          value={meanings.get(open.key) ?? null}
          onChange={(meaning) => onChange(new Map(meanings).set(open.key, meaning))}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
