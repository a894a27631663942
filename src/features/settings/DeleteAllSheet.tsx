import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { LAST_EXPORT } from '@/data/backup/reminder';
import { deleteAllData } from '@/data/deleteAllData';
import { eraseCopies } from '@/device/files/eraseCopies';
import { backupJob } from '@/parts/backup/backupJob';
import { usePreference } from '@/state/preferences';
import { storeGate } from '@/state/storeGate';
import { useCommand } from '@/state/useCommand';
import { sentences } from '@/text/lists';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';

async function eraseEverything(): Promise<void> {
  await backupJob.stop();
  let deletion: Promise<void> | undefined;
  // One that fails halfway has still taken the rows, so the app starts afresh either way.
  await storeGate().replace((store) => (deletion = deleteAllData(store)).catch(() => undefined));
  await deletion;
  await eraseCopies();
}

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const word = t({
    message: 'DELETE',
    comment: 'Typed to confirm. In capitals, if there are any.',
  });
  const command = useCommand();
  const hasNoExport = usePreference(LAST_EXPORT) === null;
  const deleteAll = async (): Promise<void> => {
    const deleted = await command.run(eraseEverything);
    if (!deleted.ok) return;
    onClose();
    router.dismissTo('/');
    toast(t`All data deleted`);
  };
  return (
    <Sheet
      title={t`Delete all data?`}
      onClose={onClose}
      footer={
        <Button
          label={t`Delete`}
          variant="danger"
          disabled={typed.trim().toUpperCase() !== word}
          busy={command.busy}
          onPress={deleteAll}
        />
      }
    >
      <Text variant="detail" tone="muted">
        {sentences(
          t`Every item, photo, tag, outfit and collection is erased from this device.`,
          hasNoExport
            ? t`Only a backup that you exported can bring them back, and none is on record.`
            : t`Only a backup that you exported can bring them back.`,
          t`A subscription stays.`,
        )}
      </Text>
      <Field
        label={t`Type ${word} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
