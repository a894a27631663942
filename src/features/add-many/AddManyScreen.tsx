import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { changeWaiting, removeWaiting } from '@/data/waiting/commands';
import type { PendingPhoto } from '@/data/waiting/intake';
import { toggled } from '@/domain/toggle';
import { isUnsure, lacking, wantsGuess, type WaitingItem } from '@/domain/waiting/entry';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { useReturnedPhotos } from '@/parts/photo/returnedPhotos';
import { TileGrid } from '@/parts/TileGrid';
import { usePausedCutOuts } from '@/state/cutOuts';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { useTags } from '@/state/wardrobe';
import { describeFailure } from '@/text/failures';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useSignal } from '@/ui/signal';
import { toast } from '@/ui/toast';

import type { EntryEdits } from './entryForm';
import { EntrySheet } from './EntrySheet';
import { IntakeProgress, MissedPhotos } from './IntakeStatus';
import { intakeState, takeIn } from './photoIntake';
import { PhotoLoop } from './PhotoLoop';
import { useGuessing } from './useGuessing';
import { useNextEntry } from './useNextEntry';
import { useSaveAll } from './useSaveAll';
import { useWaiting } from './useWaiting';
import { WaitingNotices } from './WaitingNotices';
import { PendingTile, WaitingTile, type TileActions } from './WaitingTile';

/** Below this height the photo buttons scroll with the grid, to leave it room. */
const SHORT_SCREEN = 640;
const NONE: ReadonlySet<string> = new Set();
const idsOf = (entries: readonly WaitingItem[]): Set<string> =>
  new Set(entries.map(({ id }) => id));

export function AddManyScreen(): ReactElement {
  const store = useStore();
  const today = useToday().day;
  const command = useCommand();
  const { saveAll, busy } = useSaveAll();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const tags = useTags();
  const intake = useSignal(intakeState);
  const { entries, isLoaded, reviewedIds, review } = useWaiting();
  const isReading = intake.pending.length > 0;
  // Reading comes first: until then a photo would not survive a restart.
  const tried = useGuessing(entries, isReading);
  const isAnalyzing = useCallback(
    (entry: WaitingItem) => wantsGuess(entry) && !tried.has(entry.photoId ?? ''),
    [tried],
  );
  // Saving needs the guesses, and not the cut-outs.
  usePausedCutOuts(isReading || entries.some(isAnalyzing));
  const [reviews, setReviews] = useState(0);
  const [selectedIds, setSelectedIds] = useState(NONE);
  const [editedIds, setEditedIds] = useState(NONE);
  const [isLooping, setLooping] = useState(false);
  const [resumed, setResumed] = useState<EntryEdits>();
  useReturnedPhotos(
    ({ entryId }) => entryId !== undefined,
    ({ errand: { entryId, edits }, photos }) => {
      if (photos.length > 0) takeIn(store, photos, entryId);
      setLooping(!edits);
      setEditedIds(edits ? new Set([entryId!]) : NONE);
      setResumed(edits as EntryEdits | undefined);
    },
  );

  const selected = entries.filter(({ id }) => selectedIds.has(id));
  const edited = entries.filter(({ id }) => editedIds.has(id));
  if (resumed && isLoaded && edited.length === 0) setResumed(undefined);
  const isSelecting = selected.length > 0;
  const nextId = useNextEntry(entries, isSelecting ? undefined : edited[0]?.id);
  const ready = entries.filter((entry) => lacking(entry, today) === null).length;
  const tiles = useMemo(
    () => [...entries, ...intake.pending.filter((photo) => photo.entryId === undefined)],
    [entries, intake.pending],
  );

  const actions = useMemo<TileActions>(
    () => ({
      open: (id) => setEditedIds(new Set([id])),
      toggle: (id) => setSelectedIds((ids) => new Set(toggled([...ids], id))),
      // Taps on several tiles in quick succession all count, so this is no `useCommand`.
      change: (id, changes) =>
        void changeWaiting(store, [id], changes).catch((error) =>
          toast(describeFailure(error), { error: true }),
        ),
    }),
    [store],
  );
  const renderTile = useCallback(
    (tile: WaitingItem | PendingPhoto) =>
      'photoId' in tile ? (
        <WaitingTile
          entry={tile}
          today={today}
          isAnalyzing={isAnalyzing(tile)}
          isReviewed={reviewedIds?.has(tile.id) === true}
          selected={isSelecting ? selectedIds.has(tile.id) : undefined}
          actions={actions}
        />
      ) : (
        <PendingTile fileName={tile.fileName} />
      ),
    [today, isAnalyzing, reviewedIds, isSelecting, selectedIds, actions],
  );

  async function remove(chosen: readonly WaitingItem[]): Promise<void> {
    const count = chosen.length;
    const choice = await ask({
      title: plural(count, {
        one: 'Remove # garment from this list?',
        other: 'Remove # garments from this list?',
      }),
      message: t`Your gallery and your wardrobe stay as they are.`,
      choices: [{ id: 'remove', label: t`Remove`, destructive: true }],
    });
    if (choice) await command.run((store) => removeWaiting(store, [...idsOf(chosen)]));
  }

  function openNext(id: string): void {
    setResumed(undefined);
    actions.open(id);
  }

  const sources = (
    <PhotoSourceButtons
      many
      main={tiles.length === 0 ? 'gallery' : undefined}
      onPicked={(photos) => takeIn(store, photos)}
    />
  );
  const unsureCount = entries.filter((one) => isUnsure(one) && !reviewedIds?.has(one.id)).length;
  const buttons = isSelecting ? (
    <Row>
      <Button label={t`Cancel`} variant="quiet" onPress={() => setSelectedIds(NONE)} />
      <Button grow label={t`Remove`} variant="danger" onPress={() => remove(selected)} />
      <Button grow label={t`Edit`} onPress={() => setEditedIds(selectedIds)} />
    </Row>
  ) : (
    (!isShort || tiles.length > 0) && (
      <>
        {!isShort && sources}
        {tiles.length > 0 && (
          <Row wrap>
            {unsureCount > 0 && (
              <Button
                label={plural(unsureCount, { one: 'Check # unsure', other: 'Check # unsure' })}
                variant="quiet"
                onPress={() => {
                  review();
                  setReviews(reviews + 1);
                }}
              />
            )}
            <Button grow label={t`Save all`} busy={busy} onPress={saveAll} />
          </Row>
        )}
      </>
    )
  );
  const [selectedCount, total] = [selected.length, tiles.length];
  const counts = isSelecting
    ? plural(selectedCount, { one: '# selected', other: '# selected' })
    : t`${ready} of ${total} ready`;

  return (
    <Screen
      title={t`Add many`}
      subtitle={tiles.length > 0 ? counts : undefined}
      width="wide"
      scroll={false}
      actions={
        selected.length < entries.length && (
          <Button
            label={t`Select all`}
            variant="quiet"
            onPress={() => setSelectedIds(idsOf(entries))}
          />
        )
      }
      // Above the grid, the progress would move the tiles as it comes and goes.
      footer={
        buttons && (
          <>
            {isReading && <IntakeProgress intake={intake} />}
            {buttons}
          </>
        )
      }
    >
      <TileGrid
        // A review starts at the top.
        key={reviews}
        data={tiles}
        renderTile={renderTile}
        header={
          <WaitingNotices
            entries={entries}
            failures={intake.failures}
            onStartLoop={() => setLooping(true)}
            onSelect={(chosen) => setSelectedIds(idsOf(chosen))}
          >
            {isShort && sources}
            <MissedPhotos missed={intake.missed} />
          </WaitingNotices>
        }
        empty={isLoaded ? <NothingWaiting /> : undefined}
      />
      {edited.length > 0 && tags && (
        <EntrySheet
          key={[...editedIds].join()}
          resumed={resumed}
          entries={edited}
          tags={tags}
          onRemove={() => remove(edited)}
          onNext={nextId === undefined ? undefined : () => openNext(nextId)}
          onApplied={() => setSelectedIds(NONE)}
          onClose={() => setEditedIds(NONE)}
        />
      )}
      {isLooping && (
        <PhotoLoop entries={entries} intake={intake} onClose={() => setLooping(false)} />
      )}
    </Screen>
  );
}

function NothingWaiting(): ReactElement {
  return (
    <EmptyState
      icon={Images}
      title={t`A whole closet at once`}
      message={t`Pick any number of photos, or shoot one after another. Each is cut out and described for you to check.`}
    >
      <Button
        label={t`Start from a spreadsheet`}
        variant="quiet"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}
