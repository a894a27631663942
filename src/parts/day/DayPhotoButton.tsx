import { t } from '@lingui/core/macro';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';

import type { Day } from '@/domain/day';
import { IconButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { PhotoSourceButtons } from '../photo/PhotoSourceButtons';
import type { DayPhotos } from './useDayPhotos';

interface DayPhotoButtonProps {
  day: Day;
  hasPhoto: boolean;
  photos: DayPhotos;
}

export function DayPhotoButton({ day, hasPhoto, photos }: DayPhotoButtonProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const title = hasPhoto ? t`Change the photo` : t`Add a photo`;
  return (
    <>
      <IconButton
        label={title}
        icon={Camera}
        disabled={photos.busy}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text variant="detail" tone="muted">
            {hasPhoto
              ? t`The new photo takes the place of the one that this day has.`
              : t`Keep a picture of how it looked. The calendar shows it for this day.`}
          </Text>
          <PhotoSourceButtons
            entry={{ entryId: day }}
            onPicked={(picked) => {
              setOpen(false);
              void photos.keep(day, picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
