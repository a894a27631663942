import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Store } from '@/data/store';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

import { closeOrKeep } from './fields/closeOrKeep';

interface NameSheetProps<T> {
  title: string;
  confirmLabel: string;
  fieldLabel?: string;
  initialName?: string;
  /** The keyboard then waits until the field is tapped. */
  isOptional?: boolean;
  placeholder?: string;
  autoCapitalize?: 'none';
  save: (store: Store, name: string) => Promise<T>;
  onSaved?: (result: T) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a name, and closes once it is saved. What was typed is not dropped without a question. */
export function NameSheet<T>({
  title,
  confirmLabel,
  fieldLabel = t`Name`,
  initialName = '',
  isOptional = false,
  placeholder,
  autoCapitalize,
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
      onClose={() => void closeOrKeep(name.trim() !== initialName, confirm, onClose)}
      footer={<Button label={confirmLabel} busy={command.busy} onPress={confirm} />}
    >
      {children}
      <Field
        label={fieldLabel}
        hint={isOptional ? t`Optional` : undefined}
        autoFocus={!isOptional}
        selectTextOnFocus
        enterKeyHint="done"
        autoCapitalize={autoCapitalize}
        placeholder={placeholder}
        value={name}
        error={command.fields.name}
        onChangeText={setName}
        onSubmitEditing={() => void confirm()}
      />
    </Sheet>
  );
}
