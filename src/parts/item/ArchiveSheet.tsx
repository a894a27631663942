import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactElement } from 'react';

import { ARCHIVE_REASONS, type ArchiveReason } from '@/domain/item/choices';
import { archiveLabel } from '@/text/fields';
import { List, ListRow } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export const ARCHIVE_ICONS = { donated: Gift, sold: HandCoins, discarded: Recycle };

interface ArchiveSheetProps {
  onChoose: (reason: ArchiveReason) => unknown;
  onClose: () => void;
}

export function ArchiveSheet({ onChoose, onClose }: ArchiveSheetProps): ReactElement {
  return (
    <Sheet title={t`Remove from wardrobe`} onClose={onClose}>
      <Text variant="detail" tone="muted">
        {t`Archived clothes stay in your past outfits, and you can bring them back at any time.`}
      </Text>
      <List>
        {ARCHIVE_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={archiveLabel(reason)}
            icon={ARCHIVE_ICONS[reason]}
            trailing={null}
            onPress={() => onChoose(reason)}
          />
        ))}
      </List>
    </Sheet>
  );
}
