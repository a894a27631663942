import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { toggled } from '@/domain/toggle';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { MAX_WIDTH, space } from '@/ui/theme';
import { KEPT_FOR_DAYS } from '@/domain/declutter/candidates';

import type { ReviewSession } from './useReviewSession';

function KeptSheet({
  session,
  onClose,
}: {
  session: ReviewSession;
  onClose: () => void;
}): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const { kept, keptDays } = session;
  const [ids, setIds] = useState<string[]>([]);
  const selectedIds = useMemo(() => new Set(ids), [ids]);
  const toggle = useCallback(({ id }: Item) => setIds((before) => toggled(before, id)), []);
  const dayKept = useCallback(
    ({ id }: Item) => format.recentDay(keptDays[id] ?? today, today),
    [format, keptDays, today],
  );

  async function takeBack(): Promise<void> {
    if (await session.takeBack(kept.filter(({ id }) => selectedIds.has(id)))) onClose();
  }

  return (
    <Sheet
      title={t`What you chose to keep`}
      scroll={false}
      onClose={onClose}
      footer={<Button label={t`Take back “Keep”`} disabled={ids.length === 0} onPress={takeBack} />}
    >
      <ItemGrid
        items={kept}
        maxWidth={MAX_WIDTH.reading}
        header={
          <Text variant="detail" tone="muted" style={{ marginBottom: space.md }}>
            {t`These stay out of the review for ${KEPT_FOR_DAYS} days. Pick any that you want to think about again.`}
          </Text>
        }
        selectedIds={selectedIds}
        noteFor={dayKept}
        onPress={toggle}
      />
    </Sheet>
  );
}

export function KeptAnswers({ session }: { session: ReviewSession }): ReactElement {
  const [isShown, setShown] = useState(false);
  const count = session.kept.length;
  return (
    <>
      {count > 0 && (
        <Notice
          icon={Check}
          message={plural(count, {
            one: 'You chose to keep # item.',
            other: 'You chose to keep # items.',
          })}
        >
          <Button label={t`See which`} variant="quiet" onPress={() => setShown(true)} />
        </Notice>
      )}
      {isShown && <KeptSheet session={session} onClose={() => setShown(false)} />}
    </>
  );
}
