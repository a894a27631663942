import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import type { Store } from '@/data/store';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import type { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';

interface NewTagProps {
  Opener: typeof Chip | typeof Button;
  /** The form holds the name, so that saving, leaving and drafts all see it. */
  name: string;
  onChangeName: (name: string) => void;
  error?: string;
  /** Gives the tag's id. */
  add: (store: Store, name: string) => Promise<string>;
  onAdded?: (id: string) => void;
}

/** A "New tag" chip or button that turns into a field for its name. */
export function NewTag({ Opener, name, onChangeName, ...props }: NewTagProps): ReactElement {
  const [isOpened, setOpened] = useState(false);
  const [triedName, setTriedName] = useState<string>();
  const command = useCommand(['name']);
  if (!isOpened && name === '') {
    return <Opener label={t`New tag`} icon={Plus} onPress={() => setOpened(true)} />;
  }

  const close = (): void => {
    setOpened(false);
    setTriedName(undefined);
    onChangeName('');
  };
  const add = async (): Promise<void> => {
    const added = await command.run((store) => props.add(store, name));
    if (!added.ok) return setTriedName(name);
    props.onAdded?.(added.value);
    close();
  };
  return (
    <Column gap="sm" style={{ width: '100%' }}>
      <Field
        label={t`Tag name`}
        autoFocus={isOpened}
        autoCapitalize="none"
        enterKeyHint="done"
        placeholder={t`A season, occasion or material`}
        value={name}
        error={props.error ?? (name === triedName ? command.fields.name : undefined)}
        onFocus={() => setOpened(true)}
        onChangeText={onChangeName}
        onSubmitEditing={() => void add()}
      />
      <Row wrap>
        <Button label={t`Add tag`} variant="secondary" busy={command.busy} onPress={add} />
        <Button label={t`Cancel`} variant="quiet" onPress={close} />
      </Row>
    </Column>
  );
}
