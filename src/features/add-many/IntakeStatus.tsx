import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import type { IntakeState } from '@/data/waiting/intake';
import { countOf } from '@/domain/text';
import { useStore } from '@/state/useStore';
import { describeProblem } from '@/text/failures';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { intakeOf } from './photoIntake';

const MOST_NAMED = 3;

export function IntakeProgress({ intake }: { intake: IntakeState }): ReactElement {
  const store = useStore();
  const done = intake.total - intake.pending.length;
  return (
    <Row>
      <Column gap="xs" grow>
        <Text variant="caption" tone="muted">
          Reading photo {done + 1} of {intake.total}
        </Text>
        <ProgressBar label="Reading photos" share={done / intake.total} />
      </Column>
      <Button label="Cancel" variant="quiet" onPress={() => intakeOf(store)?.cancel()} />
    </Row>
  );
}

export function IntakeFailures({ failures }: Pick<IntakeState, 'failures'>): ReactElement | null {
  const store = useStore();
  if (failures.length === 0) return null;
  const heading = failures.length > 1 ? [`${countOf(failures.length, 'file')} were skipped.`] : [];
  return (
    <Notice error message={[...heading, ...failures.map(describeProblem)].join('\n')}>
      <IconButton
        label="Dismiss"
        icon={X}
        tone="danger"
        onPress={() => intakeOf(store)?.dismissFailures()}
      />
    </Notice>
  );
}

/** Says which files to pick again, until they are picked or it is dismissed. */
export function MissedPhotos({ missed }: Pick<IntakeState, 'missed'>): ReactElement | null {
  const store = useStore();
  const [namesAll, setNamesAll] = useState(false);
  if (missed.length === 0) return null;
  const named = namesAll ? missed : missed.slice(0, MOST_NAMED);
  const others = missed.length - named.length;
  const count = countOf(missed.length, 'photo was', 'photos were');
  const names = `${named.join(', ')}${others > 0 ? ` and ${others} more` : ''}`;
  return (
    <Notice message={`The app closed before ${count} read. Pick again: ${names}.`}>
      <Row gap="none" justify="flex-end" style={others > 0 && { width: '100%' }}>
        {others > 0 && (
          <Button label="List them all" variant="quiet" onPress={() => setNamesAll(true)} />
        )}
        <IconButton
          label="Dismiss"
          icon={X}
          tone="muted"
          onPress={() => intakeOf(store)?.dismissMissed()}
        />
      </Row>
    </Notice>
  );
}
