import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { Plan } from '@/domain/billing/entitlement';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { planTitle, pricePerPeriod } from './offerText';

interface PlanCardProps {
  plan: Plan;
  price: string | undefined;
  note: string | null;
  selected: boolean;
  onPress: () => void;
}

/** The billed amount is the largest text, as both stores require. */
export function PlanCard({ plan, price, note, selected, onPress }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const period = plan.period === 'week' ? t`per week` : t`per year`;
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={[planTitle(plan.id), price && pricePerPeriod(price, plan), note]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <Icon icon={selected ? CircleCheck : Circle} tone={selected ? 'accent' : 'muted'} size={22} />
      <Row grow wrap justify="space-between">
        <Column gap="none" style={styles.shrink}>
          <Text variant="heading">{planTitle(plan.id)}</Text>
          {note !== null && (
            <Text variant="captionStrong" tone="accent">
              {note}
            </Text>
          )}
        </Column>
        <Column gap="none" align="flex-end" style={styles.shrink}>
          <Text variant="title">{price ?? '–'}</Text>
          <Text variant="caption" tone="muted">
            {period}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  shrink: { flexShrink: 1, maxWidth: '100%' },
}));
