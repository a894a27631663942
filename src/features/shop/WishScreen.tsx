import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { decideWish, deleteWish, type WishAnswer } from '@/data/wishes/commands';
import { takenPhotoId } from '@/domain/item/item';
import { isDue, type Wish } from '@/domain/shop/wish';
import { Photo } from '@/parts/photo/Photo';
import { useFormat } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useUndo } from '@/state/useUndo';
import { itemName } from '@/text/itemName';
import { Button, IconButton } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { goBack, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { GarmentHead } from './GarmentHead';
import { useStoredDescriptor } from './useStoredDescriptor';
import { Verdict } from './Verdict';
import { WishSheet } from './WishSheet';
import { askLaterLabel, totalText } from './wishText';
import { WithWish, type WishProps } from './WithWish';

/** The answers that are open to a wish as it stands. */
function Answers({ wish }: { wish: Wish }): ReactElement {
  const isAsking = isDue(wish, useToday().day);
  const command = useCommand();
  const offerUndo = useUndo();

  async function answer(given: WishAnswer): Promise<void> {
    const before = await command.run((store) => decideWish(store, wish.id, given));
    if (!before.ok || given !== 'pass') return;
    offerUndo(t`Moved to “Decided against”`, (store) => decideWish(store, wish.id, before.value));
    router.dismissTo('/wishlist');
  }
  const button = (label: string, given: WishAnswer): ReactElement => (
    <Button label={label} variant="secondary" grow onPress={() => answer(given)} />
  );

  return (
    <>
      {isAsking && (
        <Notice icon={Hourglass} message={t`Do you still want it?`}>
          <Button label={t`Yes, keep it`} variant="quiet" onPress={() => answer('keep')} />
        </Notice>
      )}
      {wish.passedOn ? (
        <Row>{button(t`Put back on the wishlist`, 'keep')}</Row>
      ) : (
        <Row wrap>
          {button(t`Not buying it`, 'pass')}
          {wish.askOn && !isAsking
            ? button(t`Don’t ask me`, 'keep')
            : button(askLaterLabel(), 'wait')}
        </Row>
      )}
      <Button label={t`I bought it`} onPress={() => router.replace(`/item/new?wish=${wish.id}`)} />
    </>
  );
}

function Standing({ wish }: { wish: Wish }): ReactElement | null {
  const format = useFormat();
  const today = useToday().day;
  const date = wish.askOn ?? wish.passedOn;
  if (date === null || isDue(wish, today)) return null;
  const day = format.day(date);
  return (
    <Text variant="caption" tone="accent" aria-live="polite">
      {wish.passedOn ? t`You decided against it on ${day}.` : t`The app will ask you on ${day}.`}
    </Text>
  );
}

function WishDetail({ wish, log }: WishProps): ReactElement {
  const command = useCommand();
  const currency = useCurrency();
  const price = totalText([wish], useFormat());
  const descriptor = useStoredDescriptor(takenPhotoId(wish));
  const [isEditing, setEditing] = useState(false);
  const name = itemName(wish);

  async function remove(): Promise<void> {
    const choice = await ask({
      title: t`Delete “${name}”?`,
      message: t`Its photo goes too, and it no longer counts in the wishlist’s total.`,
      choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
    });
    if (choice && (await command.run((store) => deleteWish(store, wish.id))).ok) goBack();
  }

  return (
    <Screen
      title={t({ message: 'Wish', context: 'noun' })}
      actions={<IconButton label={t`Delete`} icon={Trash} onPress={remove} />}
      footer={<Answers wish={wish} />}
    >
      <GarmentHead
        name={name}
        onEdit={() => setEditing(true)}
        photo={
          <Photo
            photoId={wish.photoId}
            variant="thumb"
            label={t`Your photo`}
            style={StyleSheet.absoluteFill}
          />
        }
      >
        {price !== undefined && <Text>{price}</Text>}
        {wish.notes !== '' && (
          <Text variant="detail" tone="muted">
            {wish.notes}
          </Text>
        )}
        <Standing wish={wish} />
      </GarmentHead>
      <Verdict garment={wish} descriptor={descriptor} log={log}>
        {log.catalog.length > 0 && (
          <Button
            label={t`Try it with your clothes`}
            variant="secondary"
            icon={Shirt}
            onPress={() => router.push(`/wishlist/${wish.id}/try`)}
          />
        )}
      </Verdict>
      {isEditing && currency && (
        <WishSheet wish={wish} currency={currency} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

export function WishScreen(): ReactElement {
  return <WithWish Shown={WishDetail} />;
}
