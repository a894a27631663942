import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { Sales } from '@/data/items/standing';
import type { Item, Sale } from '@/domain/item/item';
import { priceText } from '@/domain/money/price';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { itemName } from '@/text/itemName';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast, useClearOfToast } from '@/ui/toast';

import { AmountField } from '../fields/AmountField';
import { closeOrKeep } from '../fields/closeOrKeep';
import { priceProblem, readPrice, type FormContext, type TypedAmount } from '../fields/formValues';
import { useFormContext } from '../fields/useFormContext';
import { Thumbnail } from '../item/ItemRow';

const FIELDS_AT_ONCE = 20;

/** A sale starts in the currency that the item was bought in, since only that gives a net cost. */
function storedAmount({ sale, priceCents, currency }: Item, context: FormContext): TypedAmount {
  if (sale)
    return { price: priceText(sale.cents, context.decimalSeparator), currency: sale.currency };
  return { price: '', currency: priceCents === null ? context.ownCurrency : currency };
}

function readSale(amount: TypedAmount, context: FormContext): Sale | null {
  const price = readPrice(amount, context);
  return price && { cents: price.cents, currency: price.currency ?? amount.currency };
}

interface SaleSheetProps {
  items: readonly Item[];
  confirmLabel: string;
  /** The sheet closes if this gives true. */
  save: (sales: Sales) => Promise<boolean>;
  onClose: () => void;
}

/** Asks what each item was sold for. */
export function SaleSheet({ items, confirmLabel, save, onClose }: SaleSheetProps): ReactElement {
  const context = useFormContext();
  const [typed, setTyped] = useState<ReadonlyMap<string, Partial<TypedAmount>>>(new Map());
  const [shownCount, setShownCount] = useState(FIELDS_AT_ONCE);
  const [hasTried, setTried] = useState(false);
  const isOne = items.length === 1;
  useClearOfToast();
  useLeaveGuard(typed.size > 0);
  const amountOf = (item: Item): TypedAmount => ({
    ...storedAmount(item, context),
    ...typed.get(item.id),
  });
  const problemOf = (item: Item): string | undefined => priceProblem(amountOf(item), context);

  async function confirm(): Promise<void> {
    const problem = items.map(problemOf).find(Boolean);
    if (problem) {
      // In a long list the bad field may be out of sight.
      if (!isOne) toast(problem, { error: true });
      return setTried(true);
    }
    if (await save(new Map(items.map((item) => [item.id, readSale(amountOf(item), context)]))))
      onClose();
  }

  return (
    <Sheet
      title={isOne ? t`What did it sell for?` : t`What did they sell for?`}
      onClose={() => void closeOrKeep(typed.size > 0, confirm, onClose)}
      footer={<Button label={confirmLabel} onPress={confirm} />}
    >
      <Text variant="detail" tone="muted">{t`A price is optional, and can be added later.`}</Text>
      {items.slice(0, shownCount).map((item) => (
        <Row key={item.id} gap="md" align="flex-start">
          {!isOne && <Thumbnail item={item} />}
          <Column grow>
            <AmountField
              label={isOne ? t`Sale price` : itemName(item)}
              value={amountOf(item)}
              context={context}
              error={hasTried ? problemOf(item) : undefined}
              keyboard={
                isOne ? { autoFocus: true, onSubmitEditing: () => void confirm() } : undefined
              }
              onChange={(changes) =>
                setTyped((before) =>
                  new Map(before).set(item.id, { ...before.get(item.id), ...changes }),
                )
              }
            />
          </Column>
        </Row>
      ))}
      {shownCount < items.length && (
        <Button
          label={t`Show more`}
          variant="quiet"
          onPress={() => setShownCount(shownCount + FIELDS_AT_ONCE)}
        />
      )}
    </Sheet>
  );
}
