import { t } from '@lingui/core/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import type { PickedPhoto } from '@/data/ports/photoPicker';
import { restoreWaitingPhoto } from '@/data/recognition/commands';
import type { WaitingItem } from '@/domain/waiting/entry';
import { Photo } from '@/parts/photo/Photo';
import { PhotoSourceButtons } from '@/parts/photo/PhotoSourceButtons';
import { useCommand } from '@/state/useCommand';
import { useStore } from '@/state/useStore';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { useSignal } from '@/ui/signal';
import { RADIUS, themedStyles, TILE_ASPECT } from '@/ui/theme';

import type { EntryEdits } from './entryForm';
import { IntakeFailures } from './IntakeStatus';
import { intakeState, takeIn } from './photoIntake';

interface EntryPhotoProps {
  entry: WaitingItem;
  /** They go along to the camera, in case Android destroys the editor behind it. */
  edits: EntryEdits;
}

/** A waiting garment's photo, and the way to its first or a better one. */
export function EntryPhoto({
  entry: { id, photoId, cutOutId },
  edits,
}: EntryPhotoProps): ReactElement {
  const styles = useStyles();
  const store = useStore();
  const command = useCommand();
  const { failures } = useSignal(intakeState);
  const [earlier] = useState(failures);
  const source = {
    entry: { entryId: id, edits },
    onPicked: (photos: PickedPhoto[]) => takeIn(store, photos, id),
  };
  return (
    <Column gap="xs">
      {photoId === null ? (
        <PhotoSourceButtons {...source} />
      ) : (
        <Row wrap>
          <Photo
            photoId={cutOutId ?? photoId}
            variant="thumb"
            fit="contain"
            label={t`Photo of the item`}
            style={styles.photo}
          />
          <Column gap="none" align="flex-start" style={styles.tools}>
            <PhotoSourceButtons
              isStacked
              quietLabels={{ camera: t`Retake`, gallery: t`Choose another` }}
              {...source}
            />
            {cutOutId !== null && (
              <Button
                label={t`Use original photo`}
                variant="quiet"
                icon={Undo2}
                busy={command.busy}
                onPress={() => command.run((store) => restoreWaitingPhoto(store, id))}
              />
            )}
          </Column>
        </Row>
      )}
      <IntakeFailures failures={failures.filter((failure) => !earlier.includes(failure))} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: {
    height: 168,
    aspectRatio: TILE_ASPECT,
    borderRadius: RADIUS,
    backgroundColor: colors.backdrop,
  },
  tools: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
}));
