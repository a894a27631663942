import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';

import { fieldsThatAre, type FieldName, type GarmentFields } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { GarmentField } from '@/parts/fields/GarmentField';
import { fieldText } from '@/parts/item/fieldText';
import { useFormat } from '@/state/locale';
import { fieldLabel } from '@/text/fields';
import { andList } from '@/text/lists';
import { Button } from '@/ui/Button';
import { List, ListRow } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useSharedEdit } from './useSharedEdit';

const SHARED = fieldsThatAre('shared');

interface EditSheetProps {
  items: readonly Item[];
  onApply: (changes: Partial<GarmentFields>) => unknown;
  onClose: () => void;
}

/** Lists what can be set on many items at once, and opens one field at a time. */
export function EditSheet({ items, onApply, onClose }: EditSheetProps): ReactElement {
  const format = useFormat();
  const edit = useSharedEdit(items);
  const [open, setOpen] = useState<FieldName>();
  const [hasTried, setTried] = useState(false);
  const count = items.length;
  const changed = SHARED.filter((name) => name in edit.changes);
  const wrong = SHARED.find((name) => name in edit.problems);
  const isChanged = changed.length > 0 || wrong !== undefined;
  const fields = andList(changed.map(fieldLabel));

  /** Goes on, unless a field has to be put right first. */
  async function ifRight(then: () => unknown): Promise<void> {
    setTried(wrong !== undefined);
    if (wrong === undefined) await then();
    else setOpen(wrong);
  }
  const apply = (): Promise<void> => ifRight(() => onApply(edit.changes));
  const showAll = (): Promise<void> => ifRight(() => setOpen(undefined));

  function valueOf(name: FieldName): string | undefined {
    if (edit.isMixed(name)) return t({ message: 'Mixed', context: 'the items differ' });
    return fieldText(edit.result, name, format) || (name in edit.changes ? t`Cleared` : undefined);
  }

  return (
    <Sheet
      title={plural(count, { one: 'Edit # item', other: 'Edit # items' })}
      onClose={() => void closeOrKeep(isChanged, apply, onClose)}
      footer={
        <>
          {changed.length > 0 && (
            <Text variant="caption" tone="muted">
              {t`Changes only ${fields}.`}
            </Text>
          )}
          <Row wrap>
            {open && (
              <Button
                label={t`All fields`}
                variant="secondary"
                icon={ChevronLeft}
                grow
                onPress={showAll}
              />
            )}
            <Button label={t`Apply`} grow disabled={!isChanged} onPress={apply} />
          </Row>
        </>
      }
    >
      {open ? (
        <>
          <GarmentField
            key={open}
            name={open}
            {...edit.form}
            problems={hasTried ? edit.problems : {}}
            autoFocus
            submitKey="done"
            onSubmit={showAll}
          />
          {open !== 'category' && edit.isMixed(open) && (
            <Button
              label={t`Clear on every item`}
              variant="quiet"
              onPress={() => {
                edit.clear(open);
                return showAll();
              }}
            />
          )}
        </>
      ) : (
        <List>
          {SHARED.map((name) => (
            <ListRow
              key={name}
              title={fieldLabel(name)}
              value={valueOf(name)}
              trailing={
                name in edit.changes ? <Icon icon={Check} tone="accent" size={18} /> : undefined
              }
              onPress={() => setOpen(name)}
            />
          ))}
        </List>
      )}
    </Sheet>
  );
}
