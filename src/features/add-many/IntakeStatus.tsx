import { plural, t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import type { IntakeState } from '@/data/waiting/intake';
import { useStore } from '@/state/useStore';
import { describeProblem } from '@/text/failures';
import { listWithOthers } from '@/text/lists';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { intakeOf } from './photoIntake';

const MOST_NAMED = 3;

export function IntakeProgress({ intake }: { intake: IntakeState }): ReactElement {
  const store = useStore();
  const { total } = intake;
  const done = total - intake.pending.length;
  const current = done + 1;
  return (
    <Row>
      <Column gap="xs" grow>
        <Text variant="caption" tone="muted">
          {t`Reading photo ${current} of ${total}`}
        </Text>
        <ProgressBar label={t`Reading photos`} share={done / total} />
      </Column>
      <Button label={t`Cancel`} variant="quiet" onPress={() => intakeOf(store)?.cancel()} />
    </Row>
  );
}

export function IntakeFailures({ failures }: Pick<IntakeState, 'failures'>): ReactElement | null {
  const store = useStore();
  if (failures.length === 0) return null;
  const count = failures.length;
  const heading =
    count > 1
      ? [plural(count, { one: '# file was skipped.', other: '# files were skipped.' })]
      : [];
  return (
    <Notice error message={[...heading, ...failures.map(describeProblem)].join('\n')}>
      <IconButton
        label={t`Dismiss`}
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
  const count = missed.length;
  const names = listWithOthers(named, others);
  const message = plural(count, {
    one: `The app closed before # photo was read. Pick again: ${names}.`,
    other: `The app closed before # photos were read. Pick again: ${names}.`,
  });
  return (
    <Notice message={message}>
      <Row gap="none" justify="flex-end" style={others > 0 && { width: '100%' }}>
        {others > 0 && (
          <Button label={t`List them all`} variant="quiet" onPress={() => setNamesAll(true)} />
        )}
        <IconButton
          label={t`Dismiss`}
          icon={X}
          tone="muted"
          onPress={() => intakeOf(store)?.dismissMissed()}
        />
      </Row>
    </Notice>
  );
}
