import { t } from '@lingui/core/macro';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';

import { isYear } from '@/domain/insights/period';
import type { YearReview } from '@/domain/insights/year';
import { SavePictureButton } from '@/parts/picture/SavePictureButton';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { Button, IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { Buys } from './Buys';
import { ColorsByMonth } from './Colors';
import { Cover } from './Cover';
import { DayByDay } from './Days';
import { MostWornOutfits, MostWornPieces } from './Favorites';
import { CameIn, WentOut } from './InAndOut';
import { useLoggedYears, useYear } from './useYear';
import { yearPoster } from './yearPoster';

const Chapters = memo(function Chapters({ review }: { review: YearReview }): ReactElement {
  // Only the first chapter peeks out under the cover.
  const showsAll = useDeferredValue(true, false);
  return (
    <>
      <MostWornPieces review={review} />
      {showsAll && (
        <>
          <ColorsByMonth review={review} />
          <MostWornOutfits review={review} />
          <CameIn review={review} />
          <WentOut review={review} />
          <Buys review={review} />
          <DayByDay review={review} />
        </>
      )}
    </>
  );
});

function Saving({ review }: { review: YearReview }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [withMoney, setWithMoney] = useState(false);
  return (
    <Row wrap>
      {review.ledgers.length > 0 && (
        <Chip
          role="checkbox"
          label={t`Include money`}
          icon={Plus}
          selected={withMoney}
          onPress={() => setWithMoney(!withMoney)}
        />
      )}
      <SavePictureButton
        variant="primary"
        grow
        fileName={`wardrobe-${review.year}`}
        poster={() => yearPoster(review, today.day, format, withMoney)}
      />
    </Row>
  );
}

/** Steps over the years in which nothing was logged. */
function YearSteps({ year }: { year: string }): ReactElement | null {
  const years = useLoggedYears() ?? [];
  const earlier = years.filter((other) => other < year).at(-1);
  const later = years.find((other) => other > year);
  if (!earlier && !later) return null;
  return (
    <>
      <IconButton
        label={t`Earlier year`}
        icon={ArrowLeft}
        repeats
        disabled={!earlier}
        onPress={() => router.setParams({ year: earlier })}
      />
      <IconButton
        label={t`Later year`}
        icon={ArrowRight}
        repeats
        disabled={!later}
        onPress={() => router.setParams({ year: later })}
      />
    </>
  );
}

function OpenYear({ year }: { year: string }): ReactElement {
  const review = useYear(year);
  // The cover fills the first screenful, and is drawn before the rest.
  const later = useDeferredValue(review ?? null, null);
  const isBlank = review && review.wears + review.cameIn.length + review.wentOut.length === 0;
  return (
    <Screen
      title={t`${year} in review`}
      actions={<YearSteps year={year} />}
      footer={review && !isBlank && <Saving review={review} />}
    >
      {isBlank && (
        <EmptyState
          icon={CalendarDays}
          title={t`Nothing logged in ${year}`}
          message={t`A year takes shape here from the outfits that you log.`}
        >
          <Button label={t`Log today`} onPress={() => router.navigate('/log')} />
        </EmptyState>
      )}
      {review && !isBlank && <Cover review={review} />}
      {later && !isBlank && <Chapters review={later} />}
    </Screen>
  );
}

export function YearScreen(): ReactElement {
  const year = String(useLocalSearchParams<{ year: string }>().year);
  if (!isYear(year)) return <Redirect href="/insights" />;
  return (
    <PremiumScreen
      feature="year"
      title={t`Year in review`}
      pitch={t`The pieces, outfits and colors of your year, and a picture to keep.`}
    >
      <OpenYear year={year} />
    </PremiumScreen>
  );
}
