import { plural, t } from '@lingui/core/macro';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { IDLE_DAYS } from '@/domain/insights/idle';
import { spendingByCurrency } from '@/domain/insights/spending';
import { isStaying } from '@/domain/item/availability';
import { ARCHIVE_REASONS } from '@/domain/item/choices';
import { isActive, type Item } from '@/domain/item/item';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { archiveLabel } from '@/text/fields';
import { andList, sentences } from '@/text/lists';
import { EmptyState } from '@/ui/EmptyState';

import { Piles } from './Piles';
import { Shelf } from './Shelf';
import type { ReviewSession } from './useReviewSession';

function Outcome({ letGo }: { letGo: Item[] }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const count = letGo.length;
  if (count === 0) return <EmptyState icon={PackageCheck} title={t`Everything stays.`} />;
  const cost = andList(
    spendingByCurrency(letGo, today).map(({ total, currency }) => format.money(total, currency)),
  );
  return (
    <EmptyState
      icon={PackageCheck}
      title={plural(count, { one: 'You let go of # item.', other: 'You let go of # items.' })}
      message={sentences(
        cost && t`Bought for ${cost}.`,
        letGo.some(isActive)
          ? t`What you set aside is no longer suggested, and stays yours until you say it has gone.`
          : t`What you let go is archived, and stays in your past outfits.`,
      )}
    />
  );
}

export function Summary({
  decisions,
  catalog,
}: Pick<ReviewSession, 'decisions' | 'catalog'>): ReactElement {
  const letGo = decisions.map(({ item }) => item).filter((item) => !isStaying(item));
  return (
    <>
      {decisions.length > 0 ? (
        <Outcome letGo={letGo} />
      ) : (
        <EmptyState
          icon={Sparkles}
          title={t`Nothing to review`}
          message={t`Items come up here when they were never worn, or have sat for ${IDLE_DAYS} days in their own season.`}
        />
      )}
      <Piles catalog={catalog} />
      {ARCHIVE_REASONS.map((reason) => (
        <Shelf
          key={reason}
          title={archiveLabel(reason)}
          items={letGo.filter((item) => item.archiveReason === reason)}
        />
      ))}
    </>
  );
}
