import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { deleteAllData } from '@/data/deleteAllData';
import { eraseCopies } from '@/device/eraseCopies';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';

const CONFIRMATION = 'DELETE';

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const command = useCommand();
  const deleteAll = async (): Promise<void> => {
    const deleted = await command.run((store) => deleteAllData(store).then(eraseCopies));
    if (!deleted.ok) return;
    onClose();
    router.dismissTo('/');
    toast('All data deleted');
  };
  return (
    <Sheet
      title="Delete all data?"
      onClose={onClose}
      footer={
        <Button
          label="Delete"
          variant="danger"
          disabled={typed.trim().toUpperCase() !== CONFIRMATION}
          busy={command.busy}
          onPress={deleteAll}
        />
      }
    >
      <Text variant="detail" tone="muted">
        Every item, photo, tag, outfit and collection is erased from this device. Only a backup that
        you exported can bring them back. A subscription stays.
      </Text>
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
