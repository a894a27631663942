import { t } from '@lingui/core/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlannedOutfit } from '@/domain/outfit/plan';
import { outfitKey } from '@/domain/suggestions/suggest';
import { PlanCard } from '@/parts/day/PlanCard';
import type { DayPhotos } from '@/parts/day/useDayPhotos';
import { SelectionMark } from '@/parts/item/ItemTile';
import { Collage } from '@/parts/outfit/Collage';
import { IconButton } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { MissedPlan } from './MissedPlan';
import type { Draft } from './useDraft';
import type { LogDay } from './useLogDay';
import { WornCard } from './WornCard';

/** A tap on its picture picks its pieces, so that one of them can be swapped before saving. */
function PickablePlan(props: {
  plan: PlannedOutfit;
  draft: Draft;
  actions: ReactNode;
}): ReactElement {
  const { plan, draft, actions } = props;
  const isPicked = outfitKey(plan.items) === outfitKey(draft.items);
  const toggle = (): void => draft.change({ itemIds: isPicked ? [] : plan.itemIds });
  return (
    <PlanCard
      plan={plan}
      picture={
        <Touchable
          role="checkbox"
          aria-checked={isPicked}
          label={t`Start from the plan`}
          onPress={toggle}
        >
          <Collage items={plan.items} />
          {isPicked && <SelectionMark />}
        </Touchable>
      }
      actions={actions}
      onWorn={isPicked ? toggle : undefined}
    />
  );
}

interface DayCardsProps {
  logDay: LogDay;
  draft: Draft;
  photos: DayPhotos;
  isSuggesting: boolean;
  onSuggest: (isWanted: boolean) => void;
}

/** What is known of the Log's day: its plan, what was worn, and a question about a missed plan. */
export function DayCards({
  logDay,
  draft,
  photos,
  isSuggesting,
  onSuggest,
}: DayCardsProps): ReactElement | null {
  const {
    day,
    outfit,
    plan,
    photoId,
    missed: [missed, ...moreMissed],
  } = logDay;
  if (!outfit && !plan && !missed) return null;
  const suggest = (
    <IconButton
      label={t`Suggest other outfits`}
      icon={Sparkles}
      aria-expanded={isSuggesting}
      filled={isSuggesting}
      onPress={() => onSuggest(!isSuggesting)}
    />
  );
  return (
    <Column style={styles.cards}>
      {plan && <PickablePlan plan={plan} draft={draft} actions={!outfit && suggest} />}
      {outfit && <WornCard outfit={outfit} photoId={photoId} photos={photos} actions={suggest} />}
      {missed && <MissedPlan key={day} plan={missed} more={moreMissed.length} />}
    </Column>
  );
}

const styles = StyleSheet.create({ cards: { paddingTop: space.xs, paddingBottom: space.md } });
