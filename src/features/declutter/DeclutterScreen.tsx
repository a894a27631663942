import { t } from '@lingui/core/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, type ReactElement } from 'react';

import type { DeclutterReview } from '@/data/declutter/reads';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { Button, IconButton } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { goBack, Screen, type ScrollHandle } from '@/ui/Screen';

import { Candidate } from './Candidate';
import { KeptAnswers } from './KeptAnswers';
import { OutOfSeason } from './OutOfSeason';
import { Piles } from './Piles';
import { Summary } from './Summary';
import { useDeclutterReview } from './useDeclutterReview';
import { useReviewSession } from './useReviewSession';
import { Verdicts } from './Verdicts';

function Review({ review }: { review: DeclutterReview }): ReactElement {
  const scroll = useRef<ScrollHandle>(null);
  const session = useReviewSession(review);
  const { item, total, decisions, undo } = session;
  const position = decisions.length + 1;
  const isUnderWay = item !== undefined && decisions.length > 0;
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [item?.id]);

  return (
    <Screen
      title={t`Declutter`}
      subtitle={item && t`${position} of ${total}`}
      scrollRef={scroll}
      actions={
        <>
          {undo && <IconButton label={t`Undo`} icon={Undo2} repeats onPress={undo} />}
          {isUnderWay && <Button label={t`Finish`} variant="quiet" onPress={session.finish} />}
        </>
      }
      toolbar={item && <ProgressBar label={t`Reviewed`} share={decisions.length / total} />}
      footer={
        item ? (
          <Verdicts onDecide={(verdict) => session.answer(item, verdict)} />
        ) : (
          <Button label={t`Done`} onPress={goBack} />
        )
      }
    >
      {item ? <Candidate item={item} review={review} /> : <Summary {...session} />}
      {!isUnderWay && (
        <>
          <OutOfSeason items={session.outOfSeason} onReview={session.reviewNext} />
          <KeptAnswers session={session} />
          {item && <Piles catalog={session.catalog} />}
        </>
      )}
    </Screen>
  );
}

function OpenReview(): ReactElement {
  const review = useDeclutterReview();
  return review ? <Review review={review} /> : <Screen title={t`Declutter`} />;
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
