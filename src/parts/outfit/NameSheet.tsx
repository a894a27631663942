import { useState, type ReactElement, type ReactNode } from 'react';

import type { Store } from '@/data/store';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

interface NameSheetProps<T> {
  title: string;
  confirmLabel: string;
  initialName?: string;
  placeholder?: string;
  save: (store: Store, name: string) => Promise<T>;
  onSaved?: (result: T) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a collection's name, and closes once it is saved. */
export function NameSheet<T>({
  title,
  confirmLabel,
  initialName = '',
  placeholder,
  save,
  onSaved,
  onClose,
  children,
}: NameSheetProps<T>): ReactElement {
  const [name, setName] = useState(initialName);
  const command = useCommand(['name']);
  const confirm = async (): Promise<void> => {
    const saved = await command.run((store) => save(store, name));
    if (!saved.ok) return;
    onClose();
    onSaved?.(saved.value);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={confirmLabel} busy={command.busy} onPress={confirm} />}
    >
      {children}
      <Field
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        placeholder={placeholder}
        value={name}
        error={command.fields.name}
        onChangeText={setName}
        onSubmitEditing={() => void confirm()}
      />
    </Sheet>
  );
}
