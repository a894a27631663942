import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';

import { isStaying } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import type { Tag } from '@/domain/item/tag';
import type { Outfit } from '@/domain/outfit/outfit';
import { capitalize } from '@/domain/text';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { useFormat } from '@/state/locale';
import { useCatalog, useOutfits, useTags } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { Choices, monthsName } from './Choices';
import { Figures } from './Figures';
import { PiecePicker } from './PiecePicker';
import { Pieces } from './Pieces';
import { PieceSheet } from './PieceSheet';
import { SaveCapsule } from './SaveCapsule';
import { useCapsule } from './useCapsule';

interface BuilderProps {
  catalog: Item[];
  outfits: Outfit[];
  tags: Tag[];
}

function Builder({ catalog, outfits, tags }: BuilderProps): ReactElement {
  const format = useFormat();
  const capsule = useCapsule(catalog, outfits);
  const [openId, setOpenId] = useState<string | null>(null);
  const [isAdding, setAdding] = useState(false);
  const { request, draft, pieces } = capsule;
  const open = pieces.find((item) => item.id === openId);
  const tagName = tags.find((tag) => tag.id === request.tagId)?.name;
  const occasion = capitalize(
    tagName ?? (request.months ? monthsName(request.months, format) : ''),
  );
  const lostPins = draft.pinnedIds.filter((id) => !pieces.some((item) => item.id === id)).length;
  const isChanged = draft.pinnedIds.length + draft.droppedIds.length > 0;

  return (
    <Screen
      title={t`Capsule builder`}
      actions={
        <>
          {isChanged && (
            <IconButton
              label={t`Clear my changes`}
              icon={RotateCcw}
              onPress={() => capsule.propose({ pinnedIds: [], droppedIds: [] })}
            />
          )}
          <IconButton label={t`Add a piece`} icon={Plus} onPress={() => setAdding(true)} />
        </>
      }
      toolbar={<Choices capsule={capsule} tags={tags} />}
      footer={
        <SaveCapsule
          pieces={pieces}
          suggestedName={occasion ? t`${occasion} capsule` : t`Everyday capsule`}
          isChanged={isChanged}
        />
      }
    >
      <Column>
        <Figures capsule={capsule} tagName={tagName} />
        {lostPins > 0 && (
          <Notice
            icon={PinOff}
            message={plural(lostPins, {
              one: '# piece that you pinned has left your wardrobe.',
              other: '# pieces that you pinned have left your wardrobe.',
            })}
          />
        )}
        {capsule.isEdited ? (
          <Notice message={t`Keep your changes, and let the app choose the rest.`}>
            <Button label={t`Propose again`} variant="quiet" onPress={() => capsule.propose()} />
          </Notice>
        ) : (
          <Text variant="caption" tone="muted">{t`Tap a piece to pin, swap or drop it.`}</Text>
        )}
      </Column>
      <Pieces capsule={capsule} onPress={(item) => setOpenId(item.id)} />
      {open && <PieceSheet capsule={capsule} item={open} onClose={() => setOpenId(null)} />}
      {isAdding && <PiecePicker capsule={capsule} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function OpenBuilder(): ReactElement {
  const catalog = useCatalog();
  const outfits = useOutfits();
  const tags = useTags();
  if (!catalog || !outfits || !tags) return <Screen title={t`Capsule builder`} />;
  if (catalog.some(isStaying)) return <Builder catalog={catalog} outfits={outfits} tags={tags} />;
  return (
    <Screen title={t`Capsule builder`}>
      <EmptyState icon={Layers} title={t`A capsule starts with your clothes`}>
        <Button label={t`Add item`} onPress={() => router.navigate('/item/new')} />
      </EmptyState>
    </Screen>
  );
}

export function CapsuleScreen(): ReactElement {
  return (
    <PremiumScreen
      feature="capsule"
      title={t`Capsule builder`}
      pitch={t`Find the few pieces that make most of the outfits you really wear.`}
    >
      <OpenBuilder />
    </PremiumScreen>
  );
}
