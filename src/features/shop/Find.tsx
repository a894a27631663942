import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addWish, type WishAnswer } from '@/data/wishes/commands';
import { roomFor } from '@/domain/billing/limits';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { fieldGuesses, GUESSED_NAMES } from '@/domain/recognition/fieldGuesses';
import type { Recognition } from '@/domain/recognition/guess';
import { blankValues, readValues } from '@/parts/fields/formValues';
import { AmountField } from '@/parts/fields/AmountField';
import { GarmentField } from '@/parts/fields/GarmentField';
import { withGuesses } from '@/parts/fields/guessedValues';
import { useFormContext } from '@/parts/fields/useFormContext';
import { useFormValues } from '@/parts/fields/useFormValues';
import { handPurchase } from '@/parts/item/handedPurchase';
import { PreparedPhotoImage } from '@/parts/photo/PreparedPhotoImage';
import { todayNow } from '@/state/today';
import { requestUnlock } from '@/state/unlock';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { fieldLabel } from '@/text/fields';
import { itemName } from '@/text/itemName';
import { Button } from '@/ui/Button';
import { haptics } from '@/ui/haptics';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen, type ScrollHandle } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';

import { GarmentHead } from './GarmentHead';
import type { OwnLog } from './useOwnLog';
import { Verdict } from './Verdict';
import { askLaterLabel } from './wishText';

interface FindProps {
  photo: PreparedPhoto;
  /** Null if the model could not run. The user can still say what it is. */
  recognition: Recognition | null;
  currency: string;
  log: OwnLog;
  children: ReactNode;
}

/** A garment just photographed in a shop. Nothing is stored until the user answers. */
export function Find({ photo, recognition, currency, log, children }: FindProps): ReactElement {
  const store = useStore();
  const context = useFormContext();
  const command = useCommand();
  const [id] = useState(() => store.newId());
  const [own, change] = useFormValues(() => blankValues(currency));
  const [isDescribing, setDescribing] = useState(false);
  const [hasTried, setTried] = useState(false);
  const [scrollView, setScrollView] = useState<ScrollHandle | null>(null);

  const { values, guesses } = withGuesses(own, fieldGuesses(recognition?.guess));
  const { input, problems } = readValues(values, context);
  const garment = input.category && { ...input, category: input.category };

  function isComplete(): boolean {
    setTried(true);
    if (problems.priceCents) scrollView?.scrollTo({ y: 0 });
    else if (problems.category ?? problems.kind) setDescribing(true);
    return Object.keys(problems).length === 0;
  }

  async function wishFor(answer: WishAnswer): Promise<void> {
    if (!isComplete() || !garment) return;
    if (!(await command.run(() => addWish(store, id, garment, photo, answer))).ok) return;
    haptics.success();
    router.dismissTo('/wishlist');
  }

  async function buy(): Promise<void> {
    if (garment && !isComplete()) return;
    // Asked here, so that closing the paywall comes back to the verdict and its photo.
    const hasRoom = roomFor('items', log.catalog.length, store.isPremium()) > 0;
    if (!hasRoom && !(await requestUnlock('items'))) return;
    handPurchase({ values: { ...own, purchaseDate: todayNow().day }, photo });
    router.replace('/item/new');
  }

  return (
    <Screen
      title={t`Do I already own this?`}
      scrollRef={setScrollView}
      footer={
        <>
          <Row wrap>
            <Button label={t`I bought it`} variant="secondary" grow onPress={buy} />
            <Button
              label={askLaterLabel()}
              variant="secondary"
              grow
              onPress={() => wishFor('wait')}
            />
          </Row>
          <Button label={t`Add to wishlist`} busy={command.busy} onPress={() => wishFor('keep')} />
        </>
      }
    >
      <GarmentHead
        name={garment ? itemName(garment) : t`What is it?`}
        onEdit={() => setDescribing(true)}
        photo={
          <PreparedPhotoImage
            photo={photo}
            variant="thumb"
            label={t`Your photo`}
            style={StyleSheet.absoluteFill}
          />
        }
      >
        <AmountField
          label={fieldLabel('priceCents')}
          value={values}
          context={context}
          error={hasTried ? problems.priceCents : undefined}
          keyboard={{ enterKeyHint: 'done', onSubmitEditing: () => setTried(true) }}
          onChange={(typed) => change((draft) => Object.assign(draft, typed))}
        />
      </GarmentHead>
      {recognition === null && (
        <Notice error message={t`The photo could not be compared. Say what it is, or try again.`} />
      )}
      {garment && <Verdict garment={garment} descriptor={recognition?.descriptor} log={log} />}
      {children}
      {isDescribing && (
        <Sheet
          title={t`What is it?`}
          onClose={() => setDescribing(false)}
          footer={<Button label={t`Done`} onPress={() => setDescribing(false)} />}
        >
          {GUESSED_NAMES.map((name) => (
            <GarmentField
              key={name}
              guess={guesses[name]}
              problems={hasTried ? problems : {}}
              {...{ name, values, context, change }}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}
