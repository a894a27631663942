import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';

import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import type { CallState } from './useBillingCall';

interface CallStatusProps {
  state: CallState;
  onCancel: () => void;
}

/** How a call to the store is going, once there is something to say. */
export function CallStatus({ state, onCancel }: CallStatusProps): ReactElement | null {
  const colors = useColors();
  const message =
    'message' in state ? state.message : state.phase === 'slow' && t`The store is slow to answer.`;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  if (state.phase === 'failed') return <Notice error icon={CircleAlert} message={message} />;
  if (state.phase === 'said') {
    return (
      <Column role="status">
        <Notice icon={Info} message={message} />
      </Column>
    );
  }
  return (
    <Row>
      <ActivityIndicator aria-label={t`Waiting for the store`} color={colors.accent} />
      <Column grow role="status">
        <Text variant="detail">{message}</Text>
      </Column>
      <Button label={t`Cancel`} variant="secondary" onPress={onCancel} />
    </Row>
  );
}
