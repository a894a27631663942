import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import type { JobRunner } from './useJob';

interface JobStatusViewProps {
  job: JobRunner;
  /** A button beside the result. */
  children?: ReactNode;
}

export function JobStatusView({ job, children }: JobStatusViewProps): ReactElement | null {
  const format = useFormat();
  const { status } = job;
  switch (status.state) {
    case 'idle':
      return null;
    case 'failed':
      return (
        <Notice error icon={CircleAlert} message={status.message}>
          {children}
        </Notice>
      );
    case 'done':
      return (
        <View role="status">
          <Notice message={status.message}>{children}</Notice>
        </View>
      );
    case 'asking':
      return (
        <View role="status">
          <Notice message={status.message}>
            <Row gap="none">
              {status.answers.map(({ label, work }) => (
                <Button key={label} label={label} variant="quiet" onPress={() => job.run(work)} />
              ))}
            </Row>
          </Notice>
        </View>
      );
    case 'running': {
      const step = status.label;
      const percent = format.percent(status.share);
      return (
        <Row>
          <Column gap="xs" grow>
            <Text variant="detail">{t`${step} · ${percent}`}</Text>
            <ProgressBar label={step} share={status.share} />
            {status.note !== undefined && (
              <Text variant="caption" tone="muted">
                {status.note}
              </Text>
            )}
          </Column>
          <Button label={t`Cancel`} variant="quiet" onPress={job.cancel} />
        </Row>
      );
    }
  }
}
