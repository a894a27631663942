import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { label } from '@/text/label';
import { Button, type ButtonProps } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { CallStatus } from './CallStatus';
import { SELLER } from './seller';
import type { Checkout } from './useCheckout';

interface PaywallFooterProps {
  checkout: Checkout;
  /** What Subscribe will cost. */
  summary: string;
  subscribe: Pick<ButtonProps, 'onPress' | 'variant' | 'disabled'>;
}

export function PaywallFooter({ checkout, summary, subscribe }: PaywallFooterProps): ReactElement {
  return (
    <>
      <CallStatus state={checkout.state} onCancel={checkout.cancel} />
      <Column gap="none">
        {SELLER.warning !== null && (
          <Text variant="captionStrong" center>
            {label(SELLER.warning)}
          </Text>
        )}
        <Text variant="caption" center>
          {summary}
        </Text>
      </Column>
      <Column gap="none">
        <Button label={t`Subscribe`} busy={checkout.awaited === 'purchase'} {...subscribe} />
        <Row wrap justify="center">
          <Button
            label={t({ message: 'Restore', context: 'purchases' })}
            variant="quiet"
            busy={checkout.awaited === 'restore'}
            onPress={checkout.restore}
          />
          <Button
            label={t`Privacy`}
            role="link"
            variant="quiet"
            onPress={() => router.push('/privacy')}
          />
          <Button
            label={t`Terms`}
            role="link"
            variant="quiet"
            onPress={() => router.push('/terms')}
          />
        </Row>
      </Column>
    </>
  );
}
