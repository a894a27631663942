import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { IntakeState } from '@/data/waiting/intake';
import type { WaitingItem } from '@/domain/waiting/entry';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { entryLooks, entryName } from './entryText';
import { IntakeFailures } from './IntakeStatus';
import { takeIn } from './photoIntake';

interface PhotoLoopProps {
  entries: readonly WaitingItem[];
  intake: IntakeState;
  onClose: () => void;
}

/** Names each garment that has no photo, and moves on as soon as one is taken. */
export function PhotoLoop({ entries, intake, onClose }: PhotoLoopProps): ReactElement {
  const store = useStore();
  const [skipped, setSkipped] = useState<ReadonlySet<string>>(new Set());
  const taken = new Set(intake.pending.map((photo) => photo.entryId));
  const left = entries.filter(
    ({ id, photoId }) => photoId === null && !skipped.has(id) && !taken.has(id),
  );
  const [entry] = left;
  const count = left.length;

  return (
    <Sheet
      title={
        entry
          ? plural(count, { one: '# to photograph', other: '# to photograph' })
          : t`That was the last one`
      }
      onClose={onClose}
    >
      <IntakeFailures failures={intake.failures} />
      {entry ? (
        <>
          <Column gap="xs" aria-live="polite">
            <Text variant="display">{entryName(entry)}</Text>
            <Text tone="muted">
              {[...entryLooks(entry), entry.brand, entry.size].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <PhotoSourceButtons
            entry={{ entryId: entry.id }}
            onPicked={(photos) => takeIn(store, photos, entry.id)}
          />
          <Button
            label={t`Skip`}
            variant="quiet"
            onPress={() => setSkipped(new Set([...skipped, entry.id]))}
          />
        </>
      ) : (
        <Button label={t`Done`} onPress={onClose} />
      )}
    </Sheet>
  );
}
