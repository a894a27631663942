import { plural, t } from '@lingui/core/macro';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { recordMissedPlansAsked } from '@/data/plans/missed';
import { daysBetween } from '@/domain/day';
import type { PlannedOutfit } from '@/domain/outfit/plan';
import { Collage, describeItems } from '@/parts/outfit/Collage';
import { useFormat } from '@/state/locale';
import { useOutfitCommands } from '@/state/outfits';
import { usePlanCommands } from '@/state/plans';
import { useToday } from '@/state/today';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles } from '@/ui/theme';

interface MissedPlanProps {
  plan: PlannedOutfit;
  /** How many more wait behind this one. */
  more: number;
}

/** Asks about a planned day that passed without an outfit. */
export function MissedPlan({ plan, more }: MissedPlanProps): ReactElement {
  const styles = useStyles();
  const store = useStore();
  const outfits = useOutfitCommands();
  const plans = usePlanCommands();
  const date = useFormat().day(plan.date, 'long');
  const wasYesterday = daysBetween(plan.date, useToday().day) === 1;
  useFocusEffect(
    // With storage full the question only comes again tomorrow.
    useCallback(() => void recordMissedPlansAsked(store).catch(() => undefined), [store]),
  );
  return (
    <Row wrap justify="flex-end" testID="missed-plan" style={styles.card}>
      <View accessible role="img" aria-label={describeItems(plan.items)} style={styles.picture}>
        <Collage items={plan.items} />
      </View>
      <View style={styles.question}>
        <Text variant="detail">
          {wasYesterday ? t`Did you wear this yesterday?` : t`Did you wear this on ${date}?`}
        </Text>
        {more > 0 && (
          <Text variant="caption" tone="muted">
            {plural(more, { one: '# more day to check', other: '# more days to check' })}
          </Text>
        )}
      </View>
      <Row gap="none">
        <Button
          label={t`Yes`}
          variant="quiet"
          style={styles.answer}
          onPress={() => outfits.wearPlan(plan)}
        />
        <Button
          label={t`No`}
          variant="quiet"
          style={styles.answer}
          onPress={() => plans.remove(plan.date)}
        />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.sm, borderRadius: RADIUS, backgroundColor: colors.accentWash },
  picture: { width: 56 },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  answer: { minWidth: 52 },
}));
