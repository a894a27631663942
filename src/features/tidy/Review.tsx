import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { applyTidy, discardTidy } from '@/data/tidy/commands';
import { readProposals } from '@/data/tidy/reads';
import { changesFor, type Change } from '@/domain/tidy/proposal';
import { toggled } from '@/domain/toggle';
import { TileGrid } from '@/parts/TileGrid';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { useCatalog } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { goBack, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';

import { ChangeTile } from './ChangeTile';
import { useUndoTidy } from './useTidy';

function useChanges(): (Change & { id: string })[] | undefined {
  const catalog = useCatalog();
  const proposals = useRead(['tidy-proposals'], readProposals, { fresh: true });
  return useMemo(
    () =>
      catalog &&
      proposals &&
      changesFor(catalog, proposals).map((change) => ({ ...change, id: change.item.id })),
    [catalog, proposals],
  );
}

export function Review(): ReactElement {
  const { run, busy } = useCommand();
  const undo = useUndoTidy();
  const changes = useChanges();
  const [leftOut, setLeftOut] = useState<readonly string[]>([]);
  const toggleItem = useCallback((id: string) => setLeftOut((ids) => toggled(ids, id)), []);
  const renderTile = useCallback(
    (change: Change) => (
      <ChangeTile
        change={change}
        isIncluded={!leftOut.includes(change.item.id)}
        onToggle={toggleItem}
      />
    ),
    [leftOut, toggleItem],
  );
  const title = t`Tidy my closet`;
  if (changes === undefined) return <Screen title={title} />;
  const included = changes.map(({ id }) => id).filter((id) => !leftOut.includes(id));

  async function apply(): Promise<void> {
    const outcome = await run((store) => applyTidy(store, included));
    if (!outcome.ok) return;
    router.dismissTo('/');
    const count = outcome.value;
    if (count === 0) return;
    toast(plural(count, { one: 'Tidied # item', other: 'Tidied # items' }), {
      action: { label: t`Undo`, onPress: undo },
    });
  }

  async function leave(): Promise<void> {
    if ((await run(discardTidy)).ok) goBack();
  }

  async function askToDiscard(): Promise<void> {
    const choice = await ask({
      title: t`Discard these changes?`,
      message: t`Your items stay as they are. You can tidy again from Settings.`,
      choices: [{ id: 'discard', label: t`Discard`, destructive: true }],
    });
    if (choice !== null) await leave();
  }

  if (changes.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={WandSparkles}
          title={t`No changes to suggest`}
          message={t`The remaining photos are too unclear to cut out or describe.`}
        >
          <Button label={t`Done`} busy={busy} onPress={leave} />
        </EmptyState>
      </Screen>
    );
  }
  const count = included.length;
  return (
    <Screen
      title={title}
      width="wide"
      scroll={false}
      footer={
        <Row wrap>
          <Button label={t`Discard all`} variant="quiet" disabled={busy} onPress={askToDiscard} />
          <Button
            label={plural(count, { one: 'Tidy # item', other: 'Tidy # items' })}
            grow
            busy={busy}
            disabled={count === 0}
            onPress={apply}
          />
        </Row>
      }
    >
      <TileGrid
        data={changes}
        renderTile={renderTile}
        header={
          <Text variant="detail" tone="muted" style={styles.hint}>
            {t`Nothing has changed yet. Tap an item to leave it out.`}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: space.md } });
