import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { IDLE_DAYS } from '@/domain/insights/idle';
import { useFormat } from '@/state/locale';
import { shareText } from '@/text/figures';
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
  const format = useFormat();
  const figure = shareText(share, format);
  const count = format.number(worn);
  const finding = t`You wore ${figure} of your clothes in the last ${IDLE_DAYS} days.`;
  const detail = plural(owned, { one: `${count} of # item`, other: `${count} of # items` });
  return (
    <Touchable label={`${finding} ${detail}: ${figure}`} onPress={() => openList('recent')}>
      <Card>
        <ShareRing share={share} figure={figure} finding={finding} detail={detail} />
      </Card>
    </Touchable>
  );
}
