import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { IntakeState } from '@/data/waiting/intake';
import { countOf } from '@/domain/text';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { cancelIntake, dismissIntakeFailures } from './photoIntake';

export function IntakeProgress({ intake }: { intake: IntakeState }): ReactElement {
  const done = intake.total - intake.pending.length;
  return (
    <Row>
      <Column gap="xs" grow>
        <Text variant="caption" tone="muted">
          Reading photo {done + 1} of {intake.total}
        </Text>
        <ProgressBar label="Reading photos" share={done / intake.total} />
      </Column>
      <Button label="Cancel" variant="quiet" onPress={cancelIntake} />
    </Row>
  );
}

export function IntakeFailures({ failures }: Pick<IntakeState, 'failures'>): ReactElement | null {
  if (failures.length === 0) return null;
  const heading = failures.length > 1 ? [`${countOf(failures.length, 'file')} were skipped.`] : [];
  return (
    <Notice error message={[...heading, ...failures].join('\n')}>
      <IconButton label="Dismiss" icon={X} tone="danger" onPress={dismissIntakeFailures} />
    </Notice>
  );
}
