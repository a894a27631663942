import { t } from '@lingui/core/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/item/item';
import { idsOf, indexById, itemsWithIds } from '@/domain/item/lookup';
import type { ExplainedSuggestion } from '@/domain/suggestions/reasons';
import { outfitKey } from '@/domain/suggestions/suggest';
import { ChoiceSheet } from '@/parts/fields/ChoiceSheet';
import { WeatherControl } from '@/parts/outfit/WeatherControl';
import { useCollections, useTags } from '@/state/wardrobe';
import { collectionName } from '@/text/collectionName';
import { itemName } from '@/text/itemName';
import { Chip, ChipStrip } from '@/ui/Chip';
import { haptics } from '@/ui/haptics';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import { SuggestionCards } from './SuggestionCards';
import type { Draft } from './useDraft';
import type { Suggestions } from './useSuggestions';

const LOOKS_AT_HAND = 12;

interface SuggestionPanelProps {
  suggestions: Suggestions;
  /** The suggestion that the draft matches. */
  selected: ExplainedSuggestion | undefined;
  draft: Draft;
  wearable: readonly Item[];
}

const unlockLabel = (name: string): string => t`Unlock ${name}`;

function whyNone({ locked, tag }: Suggestions): string {
  if (locked.length > 0)
    return t`Nothing at hand completes that outfit. Unlock a piece to see others.`;
  return tag
    ? t`Nothing with this tag makes an outfit for this weather.`
    : t`Nothing at hand makes an outfit for this weather. Change the weather, or pick from your clothes below.`;
}

/** Three outfits, the ways to steer them, and the newest saved looks. */
export function SuggestionPanel({
  suggestions,
  selected,
  draft,
  wearable,
}: SuggestionPanelProps): ReactElement {
  const tags = useTags()?.filter(({ itemCount }) => itemCount > 0) ?? [];
  const [isChoosingTag, setChoosingTag] = useState(false);
  const looks = (useCollections() ?? [])
    .filter(({ kind }) => kind === 'look')
    .slice(0, LOOKS_AT_HAND)
    .map((look) => ({ ...look, items: itemsWithIds(indexById(wearable), look.itemIds) }))
    .filter(({ items }) => items.length > 0);
  const { locked, tag } = suggestions;
  const tagName = tag?.name;

  const isPicked = (items: readonly Item[]): boolean => outfitKey(items) === outfitKey(draft.items);
  const pick = (items: readonly Item[]): void => {
    haptics.select();
    draft.change({ itemIds: isPicked(items) ? [] : idsOf(items) });
  };
  const shuffle = (): void => {
    haptics.select();
    const next = suggestions.shuffle();
    // Save must log a whole outfit, not the locked pieces alone. The user's own picks are left.
    const hasOnlyLocks = locked.length > 0 && draft.items.every((item) => locked.includes(item));
    if (next && (selected || hasOnlyLocks)) draft.change({ itemIds: idsOf(next) });
  };

  return (
    <Column gap="xs" role="group" aria-label={t`Suggested outfits`} style={styles.panel}>
      <SuggestionCards
        outfits={suggestions.outfits}
        selected={selected}
        whyNone={whyNone(suggestions)}
        onPress={({ items }) => pick(items)}
      />
      <ChipStrip>
        <Chip label={t`Shuffle`} repeats icon={Shuffle} onPress={shuffle} />
        <WeatherControl value={suggestions.weather} onChange={suggestions.chooseWeather} />
        {locked.map((item) => (
          <Chip
            key={item.id}
            label={itemName(item)}
            aria-label={unlockLabel(itemName(item))}
            icon={Lock}
            trailingIcon={X}
            onPress={() => suggestions.buildAround(idsOf(locked.filter((one) => one !== item)))}
          />
        ))}
        {(tags.length > 0 || tag) && (
          <Chip
            label={tagName === undefined ? t`Any tag` : t`Tag: ${tagName}`}
            trailingIcon={ChevronDown}
            selected={tag !== undefined}
            onPress={() => setChoosingTag(true)}
          />
        )}
        {looks.map(({ id, name, items }) => (
          <Chip
            key={id}
            role="checkbox"
            label={collectionName({ name, items })}
            icon={Bookmark}
            selected={isPicked(items)}
            onPress={() => pick(items)}
          />
        ))}
      </ChipStrip>
      {isChoosingTag && (
        <ChoiceSheet
          title={t`Dress for`}
          hint={t`Suggestions keep to pieces with this tag, wherever a category has one.`}
          options={[
            { value: null, label: t`Anything` },
            ...tags.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={tag?.id ?? null}
          onChange={suggestions.narrow}
          onClose={() => setChoosingTag(false)}
        />
      )}
    </Column>
  );
}

export function NoSuggestions(): ReactElement {
  return (
    <Text
      variant="caption"
      tone="muted"
      style={styles.panel}
    >{t`Once you have a top and a bottom, or a dress, outfits are suggested here.`}</Text>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: space.xs, paddingBottom: space.md } });
