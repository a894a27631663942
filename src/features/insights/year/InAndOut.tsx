import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { yearRange } from '@/domain/insights/period';
import type { YearReview } from '@/domain/insights/year';
import type { Item } from '@/domain/item/item';
import { useFormat } from '@/state/locale';
import { shareText } from '@/text/figures';
import { Card } from '@/ui/Card';
import { ShareRing } from '@/ui/charts/ShareRing';
import { Row } from '@/ui/layout';

import { openList } from '../lists/openList';
import { boughtNote, goneNote } from '../notes';
import { SeeAll } from '../SeeAll';
import { Chapter, PANEL_RADIUS } from './Chapter';
import { Portrait } from './Portrait';

const SHOWN = 6;

interface GalleryProps {
  title: string;
  items: Item[];
  noteOf: (item: Item) => string | undefined;
  onSeeAll: () => void;
}

/** The most worn of them, in the order that they are given. */
function Gallery({ title, items, noteOf, onSeeAll }: GalleryProps): ReactElement {
  const shown = new Set([...items].sort((a, b) => b.wearCount - a.wearCount).slice(0, SHOWN));
  return (
    <>
      <Row wrap gap="md" align="flex-start" justify="center">
        {items
          .filter((item) => shown.has(item))
          .map((item) => (
            <Portrait
              key={item.id}
              item={item}
              notes={[noteOf(item)]}
              width={items.length > 2 ? '30%' : '46%'}
            />
          ))}
      </Row>
      {items.length > SHOWN && (
        <Row justify="center">
          <SeeAll what={title} onPress={onSeeAll} />
        </Row>
      )}
    </>
  );
}

export function CameIn({ review }: { review: YearReview }): ReactElement | null {
  const format = useFormat();
  const { cameIn, secondHand, year } = review;
  const count = cameIn.length;
  if (count === 0) return null;
  const title = t`Came in`;
  const [used, known] = [format.number(secondHand.count), secondHand.of];
  const share = secondHand.count / known;
  return (
    <Chapter
      title={title}
      finding={plural(count, {
        one: '# piece joined your wardrobe.',
        other: '# pieces joined your wardrobe.',
      })}
      footnote={t`Counts the pieces with a purchase date in ${year}.`}
    >
      <Gallery
        title={title}
        items={cameIn}
        noteOf={(item) => boughtNote(item, format)}
        onSeeAll={() => openList('came-in', undefined, yearRange(year))}
      />
      {share > 0 && (
        <Card style={{ borderRadius: PANEL_RADIUS }}>
          <ShareRing
            share={share}
            figure={shareText(share, format)}
            finding={t`Found second-hand`}
            detail={plural(known, {
              one: `${used} of # piece with a known source`,
              other: `${used} of # pieces with a known source`,
            })}
          />
        </Card>
      )}
    </Chapter>
  );
}

export function WentOut({ review }: { review: YearReview }): ReactElement | null {
  const count = review.wentOut.length;
  if (count === 0) return null;
  const title = t`Went out`;
  return (
    <Chapter
      title={title}
      finding={plural(count, { one: '# piece moved on.', other: '# pieces moved on.' })}
    >
      <Gallery
        title={title}
        items={review.wentOut}
        noteOf={goneNote}
        onSeeAll={() => openList('went-out', undefined, yearRange(review.year))}
      />
    </Chapter>
  );
}
