import type { ReactElement } from 'react';

import { hasEnoughHistory, MIN_CAPSULE_DAYS } from '@/domain/capsule/propose';
import { shareText } from '@/domain/insights/wording';
import { outfitCount } from '@/domain/outfit/outfit';
import { countOf } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { Card } from '@/ui/Card';
import { ShareRing } from '@/ui/charts/ShareRing';
import { Text } from '@/ui/Text';

import { monthsName } from './Choices';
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
  const combinations = outfits > 0 && `They combine into ${countOf(outfits, 'outfit')}.`;
  const when = request.months ? ` from ${monthsName(request.months, format)}` : '';

  if (!hasEnoughHistory(material)) {
    const logged = `${countOf(days, 'logged day')}${when}${tagName ? ` with “${tagName}”` : ''}${material.daysWithArchived > 0 ? ' in clothes you still own' : ''}`;
    return (
      <Card>
        <Text variant="title">Too little history, so this capsule starts from your favorites.</Text>
        <Text variant="detail" tone="muted">
          {`It is balanced across categories. There ${days === 1 ? 'is' : 'are'} ${logged}; from ${MIN_CAPSULE_DAYS} on, it follows what you really wear. ${combinations || ''}`}
        </Text>
      </Card>
    );
  }

  const figure = shareText(coverage.days / days, format);
  const subject = pieces.length === 1 ? 'This piece covers' : `These ${pieces.length} pieces cover`;
  const notes = [
    combinations,
    tagName && `Only what you wore from the tag “${tagName}” is counted.`,
    material.daysWithArchived > 0 &&
      `Items you no longer own are left out of ${countOf(material.daysWithArchived, 'day')}.`,
  ].filter(Boolean);
  return (
    <Card>
      <ShareRing
        share={coverage.days / days}
        figure={figure}
        finding={`${subject} ${figure} of your logged days${when}.`}
        detail={`The whole outfit on ${format.number(coverage.days)} of ${format.number(days)} days`}
      />
      {notes.length > 0 && (
        <Text variant="caption" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
