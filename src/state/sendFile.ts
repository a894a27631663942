import type { OutgoingFile } from '@/data/ports/files';
import { saveToFolder, shareFile } from '@/device/files';
import { ask } from '@/ui/dialog/ask';

/** Hands a file to the user, asking how where there are two ways. False if they back out. */
export async function sendFile(title: string, file: OutgoingFile): Promise<boolean> {
  if (saveToFolder) {
    const choice = await ask({ title, choices: ['Save to a folder', 'Share'] });
    if (choice === null) return false;
    if (choice === 'Save to a folder') return saveToFolder(file);
  }
  await shareFile(file);
  return true;
}
