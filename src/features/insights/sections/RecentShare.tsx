import type { ReactElement } from 'react';

import { IDLE_DAYS } from '@/domain/insights/idle';
import { shareText } from '@/domain/insights/wording';
import { countOf } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { Card } from '@/ui/Card';
import { ShareRing } from '@/ui/charts/ShareRing';
import { Touchable } from '@/ui/Touchable';

import { openList } from '../lists/openList';

interface RecentShareProps {
  share: number;
  worn: number;
  owned: number;
}

export function RecentShare({ share, worn, owned }: RecentShareProps): ReactElement {
  const figure = shareText(share, useFormat());
  const finding = `You wore ${figure} of your clothes in the last ${IDLE_DAYS} days.`;
  const detail = `${worn} of ${countOf(owned, 'item')}`;
  return (
    <Touchable label={`${finding} ${detail}: ${figure}`} onPress={() => openList('recent')}>
      <Card>
        <ShareRing share={share} figure={figure} finding={finding} detail={detail} />
      </Card>
    </Touchable>
  );
}
