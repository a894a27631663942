import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { hasEnoughHistory } from '@/domain/capsule/propose';
import { outfitCount } from '@/domain/outfit/outfit';
import { useFormat } from '@/state/locale';
import { shareText } from '@/text/figures';
import { sentences } from '@/text/lists';
import { Card } from '@/ui/Card';
import { ShareRing } from '@/ui/charts/ShareRing';
import { Text } from '@/ui/Text';

import { monthRange } from './Choices';
import { coverageText, shortHistoryText } from './figureText';
import type { Capsule } from './useCapsule';

/** What the capsule achieves, and which days that is measured against. */
export function Figures({
  capsule,
  tagName,
}: {
  capsule: Capsule;
  tagName?: string;
}): ReactElement {
  const format = useFormat();
  const { material, pieces, coverage, request } = capsule;
  const days = material.days.length;
  const outfits = outfitCount(pieces);
  const combinations =
    outfits > 0 &&
    plural(outfits, { one: 'They combine into # outfit.', other: 'They combine into # outfits.' });
  const range = request.months && monthRange(request.months, format);
  const { daysWithArchived } = material;

  if (!hasEnoughHistory(material)) {
    const history = shortHistoryText({
      days,
      range,
      tag: tagName,
      hasArchived: daysWithArchived > 0,
    });
    return (
      <Card>
        <Text variant="title">{t`Too little history, so this capsule starts from your favorites.`}</Text>
        <Text variant="detail" tone="muted">
          {sentences(history, combinations)}
        </Text>
      </Card>
    );
  }

  const figure = shareText(coverage.days / days, format);
  const covered = format.number(coverage.days);
  const notes = sentences(
    combinations,
    tagName && t`Only what you wore from the tag “${tagName}” is counted.`,
    daysWithArchived > 0 && t`Clothes you no longer own are not counted.`,
  );
  return (
    <Card>
      <ShareRing
        share={coverage.days / days}
        figure={figure}
        finding={coverageText(pieces.length, figure, range)}
        detail={t`The whole outfit on ${covered} of ${plural(days, { one: '# day', other: '# days' })}`}
      />
      {notes !== '' && (
        <Text variant="caption" tone="muted">
          {notes}
        </Text>
      )}
    </Card>
  );
}
