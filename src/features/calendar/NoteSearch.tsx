import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { readNotes, type DayNote } from '@/data/days/reads';
import { readOutfitsBefore } from '@/data/outfits/reads';
import { FREE_LIMITS } from '@/domain/billing/limits';
import type { Day } from '@/domain/day';
import { DayPicture } from '@/parts/day/DayPicture';
import { SearchSheet } from '@/parts/fields/SearchSheet';
import { UnlockHistoryButton } from '@/parts/outfit/UnlockHistoryButton';
import { useDay, useFirstOpenDay } from '@/state/days';
import { useFormat } from '@/state/locale';
import { useRead } from '@/state/useRead';
import { ListRow } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { TILE_ASPECT } from '@/ui/theme';

interface NoteSearchProps {
  onChoose: (day: Day) => void;
  onClose: () => void;
}

const textOf = ({ note }: DayNote): string => note;

function NoteRow({ found, onPress }: { found: DayNote; onPress: () => void }): ReactElement {
  const date = useFormat().day(found.date);
  const record = useDay(found.date) ?? {};
  const detail = found.isPlan ? t`Planned for ${date}` : date;
  return (
    <ListRow
      title={found.note}
      detail={detail}
      label={`${found.note}, ${detail}`}
      leading={
        <DayPicture record={found.isPlan ? { plan: record.plan } : record} style={styles.picture} />
      }
      onPress={onPress}
    />
  );
}

export function NoteSearch({ onChoose, onClose }: NoteSearchProps): ReactElement | null {
  const from = useFirstOpenDay();
  const read = useRead(['notes', from], async (db) => ({
    notes: await readNotes(db, from),
    hasLockedDays: (await readOutfitsBefore(db, from, 1)).length > 0,
  }));
  if (read === undefined) return null;
  const freeDays = FREE_LIMITS.history;
  return (
    <SearchSheet
      title={t`Search notes`}
      options={read.notes}
      textOf={textOf}
      emptyText={t`Write a note when you log or plan a day, and find it here.`}
      renderOption={(found) => <NoteRow found={found} onPress={() => onChoose(found.date)} />}
      footer={
        read.hasLockedDays && (
          <>
            <Text variant="caption" tone="muted" center>
              {plural(freeDays, {
                one: 'The free plan searches the last # day.',
                other: 'The free plan searches the last # days.',
              })}
            </Text>
            <UnlockHistoryButton />
          </>
        )
      }
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: 44, aspectRatio: TILE_ASPECT, borderRadius: 8 },
});
