import { useState, type ReactElement } from 'react';

import { renameTag } from '@/data/tags/commands';
import type { Tag } from '@/domain/item/tag';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

export function RenameSheet({ tag, onClose }: { tag: Tag; onClose: () => void }): ReactElement {
  const [name, setName] = useState(tag.name);
  const command = useCommand(['name']);
  const rename = async (): Promise<void> => {
    if ((await command.run((store) => renameTag(store, tag.id, name))).ok) onClose();
  };
  return (
    <Sheet
      title="Rename tag"
      onClose={() => void closeOrKeep(name.trim() !== tag.name, rename, onClose)}
      footer={<Button label="Rename" onPress={rename} />}
    >
      <Field
        label="Tag name"
        autoFocus
        autoCapitalize="none"
        value={name}
        error={command.fields.name}
        onChangeText={setName}
        onSubmitEditing={() => void rename()}
      />
    </Sheet>
  );
}
