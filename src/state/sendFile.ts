import { t } from '@lingui/core/macro';

import type { Delivery, OutgoingFile } from '@/data/ports/files';
import { saveToFolder, shareFile } from '@/device/files/files';
import { ask } from '@/ui/dialog/ask';

/** Hands a file to the user, asking how where there are two ways. Null if they back out. */
export async function sendFile(title: string, file: OutgoingFile): Promise<Delivery | null> {
  if (saveToFolder) {
    const choice = await ask({
      title,
      choices: [
        { id: 'folder', label: t`Save to a folder` },
        { id: 'share', label: t`Share` },
      ],
    });
    if (choice === null) return null;
    if (choice === 'folder') return (await saveToFolder(file)) ? 'saved' : null;
  }
  return shareFile(file);
}
