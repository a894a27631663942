import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { createTag } from '@/data/tags/commands';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import type { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';

interface NewTagProps {
  Opener: typeof Chip | typeof Button;
  onCreated?: (id: string) => void;
}

/** A "New tag" chip or button that turns into a field for its name. */
export function NewTag({ Opener, onCreated }: NewTagProps): ReactElement {
  const [name, setName] = useState<string | null>(null);
  const command = useCommand(['name']);
  if (name === null) return <Opener label="New tag" icon={Plus} onPress={() => setName('')} />;

  const add = async (): Promise<void> => {
    const created = await command.run((store) => createTag(store, name));
    if (!created.ok) return;
    setName(null);
    onCreated?.(created.value);
  };
  return (
    <Column gap="sm" style={{ width: '100%' }}>
      <Field
        label="Tag name"
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        placeholder="A season, occasion or material"
        value={name}
        error={command.fields.name}
        onChangeText={setName}
        onSubmitEditing={() => void add()}
      />
      <Row wrap>
        <Button label="Add tag" variant="secondary" busy={command.busy} onPress={add} />
        <Button label="Cancel" variant="quiet" onPress={() => setName(null)} />
      </Row>
    </Column>
  );
}
