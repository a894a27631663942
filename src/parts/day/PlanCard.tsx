import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAtHand } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import type { PlannedOutfit } from '@/domain/outfit/plan';
import { useOutfitCommands } from '@/state/outfits';
import { usePlanCommands } from '@/state/plans';
import { useToday } from '@/state/today';
import { availabilityLabel } from '@/text/availability';
import { itemName } from '@/text/itemName';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { Collage, describeItems } from '../outfit/Collage';
import { CardHeading } from './CardHeading';

interface PlanCardProps {
  plan: PlannedOutfit;
  /** Takes the place of the plain collage. */
  picture?: ReactNode;
  /** Further icon buttons. */
  actions?: ReactNode;
  onWorn?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

function whereItIs(item: Item): string {
  const name = itemName(item);
  const availability = availabilityLabel(item.availability);
  return t`${name}: ${availability}`;
}

export function PlanCard({
  plan,
  picture,
  actions,
  onWorn,
  children,
}: PlanCardProps): ReactElement {
  const today = useToday().day;
  const plans = usePlanCommands();
  const outfits = useOutfitCommands();
  const { date, items, note } = plan;
  const away = date < today ? [] : items.filter((item) => !isAtHand(item));
  return (
    <Column gap="xs" testID="plan">
      <CardHeading
        title={
          date === today
            ? t`Planned for today`
            : t({ message: 'Planned', context: 'above an outfit' })
        }
      >
        {actions}
        {date >= today && (
          <IconButton
            label={t`Edit plan`}
            icon={Pencil}
            onPress={() => router.push(`/plan/${date}`)}
          />
        )}
        <IconButton label={t`Remove plan`} icon={CalendarX} onPress={() => plans.remove(date)} />
      </CardHeading>
      <Row gap="md" align="stretch">
        <View style={styles.picture}>{picture ?? <Collage items={items} />}</View>
        <Column gap="xs" justify="space-between" grow>
          <View>
            {note !== '' && <Text variant="detail">{note}</Text>}
            <Text variant="caption" tone="muted">
              {describeItems(items)}
            </Text>
            {away.map((item) => (
              <Text key={item.id} variant="captionStrong">
                {whereItIs(item)}
              </Text>
            ))}
          </View>
          {date <= today && (
            <Button
              label={t`I wore this`}
              busy={outfits.busy}
              onPress={async () => (await outfits.wearPlan(plan)) && onWorn?.()}
            />
          )}
          {children}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ picture: { width: '32%', maxWidth: 160 } });
