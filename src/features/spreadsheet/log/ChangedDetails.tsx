import { plural } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';

import { isChange, USUAL_ANSWERS } from '@/domain/spreadsheet/updates/plan';
import { closetRows, type Decided } from '@/domain/wear-log/plan';
import { useFormat } from '@/state/locale';

import { LongList } from '../LongList';
import { garmentRow } from '../MatchedRows';
import { changeLines } from '../updateText';
import { useImportPlan } from '../useImportPlan';

function Changes({ pairings }: { pairings: readonly Decided[] }): ReactElement {
  const format = useFormat();
  const { rows, pair } = useMemo(() => closetRows(pairings), [pairings]);
  const changes = useImportPlan(rows, USUAL_ANSWERS, pair)?.updates.filter(isChange) ?? [];
  const changeCount = changes.length;
  return (
    <LongList
      title={plural(changeCount, { one: '# garment will change', other: '# garments will change' })}
      entries={changes}
      shown={5}
      rowFor={(update) => garmentRow(update.garment, changeLines(update, format).join('\n'))}
    />
  );
}

/** What a sheet with a row for each garment changes besides wears, such as a price. */
export function ChangedDetails(props: { pairings: readonly Decided[] }): ReactElement | null {
  return props.pairings.some(({ logged }) => logged.hasDetails) ? <Changes {...props} /> : null;
}
