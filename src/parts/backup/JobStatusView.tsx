import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import type { JobRunner } from './useJob';

export function JobStatusView({ job }: { job: JobRunner }): ReactElement | null {
  const format = useFormat();
  const { status } = job;
  switch (status.state) {
    case 'idle':
      return null;
    case 'failed':
      return <Notice error icon={CircleAlert} message={status.message} />;
    case 'done':
      return (
        <View role="status">
          <Notice message={status.message} />
        </View>
      );
    case 'running':
      return (
        <Card>
          <Row>
            <Column gap="sm" grow>
              <Text variant="detail">{`${status.label} · ${format.percent(status.share)}`}</Text>
              <ProgressBar label={status.label} share={status.share} />
            </Column>
            <Button label="Cancel" variant="quiet" onPress={job.cancel} />
          </Row>
        </Card>
      );
  }
}
