import { t } from '@lingui/core/macro';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { DeclutterReview } from '@/data/declutter/reads';
import { IDLE_DAYS } from '@/domain/insights/idle';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { useCommand } from '@/state/useCommand';
import { useCatalog } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { haptics } from '@/ui/haptics';
import { ProgressBar } from '@/ui/ProgressBar';
import { goBack, Screen, type ScrollHandle } from '@/ui/Screen';

import { Candidate } from './Candidate';
import { applyDecision, asTheyStand, undoDecision, type Decision } from './decisions';
import { OutOfSeason } from './OutOfSeason';
import { Summary } from './Summary';
import { useDeclutterReview } from './useDeclutterReview';
import { Verdicts } from './Verdicts';

function Review({ review }: { review: DeclutterReview }): ReactElement {
  const command = useCommand();
  const scroll = useRef<ScrollHandle>(null);
  const [made, setMade] = useState<Decision[]>([]);
  const [isFinished, setFinished] = useState(false);
  const { decisions, waiting } = asTheyStand(
    made,
    review.candidates,
    useCatalog() ?? review.catalog,
  );
  const total = decisions.length + waiting.length;
  const item = isFinished ? undefined : waiting[0];
  const position = decisions.length + 1;
  const last = decisions.at(-1);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [item?.id]);

  async function decide(decision: Decision): Promise<void> {
    if (!(await command.run((store) => applyDecision(store, decision))).ok) return;
    haptics.select();
    setMade([...decisions, decision]);
  }

  async function undo(decision: Decision): Promise<void> {
    if (!(await command.run((store) => undoDecision(store, decision))).ok) return;
    setMade(decisions.slice(0, -1));
    setFinished(false);
  }

  return (
    <Screen
      title={t`Declutter`}
      subtitle={item && t`${position} of ${total}`}
      scrollRef={scroll}
      actions={
        last && (
          <>
            <IconButton label={t`Undo`} icon={Undo2} repeats onPress={() => undo(last)} />
            {item && <Button label={t`Finish`} variant="quiet" onPress={() => setFinished(true)} />}
          </>
        )
      }
      toolbar={item && <ProgressBar label={t`Reviewed`} share={decisions.length / total} />}
      footer={
        item ? (
          <Verdicts onDecide={(verdict) => decide({ item, verdict })} />
        ) : (
          <Button label={t`Done`} onPress={goBack} />
        )
      }
    >
      {item ? <Candidate item={item} review={review} /> : <Summary decisions={decisions} />}
      {(!item || !last) && <OutOfSeason items={review.outOfSeason} />}
    </Screen>
  );
}

function OpenReview(): ReactElement {
  const review = useDeclutterReview();
  if (review === undefined) return <Screen title={t`Declutter`} />;
  if (review.candidates.length > 0) return <Review review={review} />;
  return (
    <Screen title={t`Declutter`}>
      <EmptyState
        icon={Sparkles}
        title={t`Nothing to review`}
        message={t`Items come up here when they were never worn, or have sat for ${IDLE_DAYS} days in their own season.`}
      >
        <Button label={t`Done`} onPress={goBack} />
      </EmptyState>
      <OutOfSeason items={review.outOfSeason} />
    </Screen>
  );
}

export function DeclutterScreen(): ReactElement {
  return (
    <PremiumScreen
      feature="declutter"
      title={t`Declutter`}
      pitch={t`Go through what you no longer wear, one item at a time, with the facts at hand.`}
    >
      <OpenReview />
    </PremiumScreen>
  );
}
