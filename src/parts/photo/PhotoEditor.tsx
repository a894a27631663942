import { t } from '@lingui/core/macro';
import { imageDimensionsFromData } from 'image-dimensions';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { editPhoto } from '@/device/photo/imaging';
import { isNoEdit, NO_EDIT, turnClockwise } from '@/domain/photo/edit';
import type { PhotoEdit, PreparedPhoto } from '@/domain/photo/photo';
import { fitInside, turnedSize, type Size } from '@/domain/photo/size';
import { describeFailure } from '@/text/failures';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { space, TOUCH_TARGET } from '@/ui/theme';

import { CropFrame } from './CropFrame';
import { FullScreen } from './FullScreen';
import { GestureStage, type Gestures } from './GestureStage';
import { PreparedPhotoImage } from './PreparedPhotoImage';

interface PreviewProps {
  gestures: Gestures;
  photo: PreparedPhoto;
  edit: PhotoEdit;
  stage: Size;
  onChange: (change: (edit: PhotoEdit) => PhotoEdit) => void;
}

function Preview({ gestures, photo, edit, stage, onChange }: PreviewProps): ReactElement {
  const header = useMemo(() => imageDimensionsFromData(photo.full), [photo]);
  // A damaged stored photo has no size. Saving the edit then reports it.
  const source = header ?? stage;
  const room = { width: stage.width - TOUCH_TARGET, height: stage.height - TOUCH_TARGET };
  const shown = fitInside(turnedSize(source, edit.quarterTurns), room);
  const withHandles = { width: shown.width + TOUCH_TARGET, height: shown.height + TOUCH_TARGET };
  return (
    <View style={[styles.centered, withHandles]}>
      <PreparedPhotoImage
        photo={photo}
        variant="full"
        label={t`The photo being edited`}
        style={[
          styles.photo,
          turnedSize(shown, edit.quarterTurns),
          { transform: [{ rotate: `${edit.quarterTurns * 90}deg` }] },
        ]}
      />
      <CropFrame
        gestures={gestures}
        size={shown}
        crop={edit.crop}
        onChange={(change) => onChange((latest) => ({ ...latest, crop: change(latest.crop) }))}
      />
    </View>
  );
}

interface PhotoEditorProps {
  photo: PreparedPhoto;
  /** Gets the same photo if nothing was changed. */
  onDone: (photo: PreparedPhoto) => void;
  onCancel: () => void;
}

export function PhotoEditor({ photo, onDone, onCancel }: PhotoEditorProps): ReactElement {
  const [edit, setEdit] = useState(NO_EDIT);
  const [stage, setStage] = useState<Size>();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function finish(): Promise<void> {
    setIsSaving(true);
    try {
      onDone(isNoEdit(edit) ? photo : await editPhoto(photo, edit));
    } catch (error) {
      setFailure(describeFailure(error));
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <FullScreen
      title={t`Rotate and crop`}
      closeLabel={t`Cancel`}
      onClose={() => isSaving || onCancel()}
      footer={
        <>
          {failure !== undefined && <Notice error message={failure} />}
          <Row wrap>
            <Button
              label={t`Rotate`}
              variant="secondary"
              icon={RotateCw}
              grow
              onPress={() => setEdit(turnClockwise)}
            />
            <Button
              label={t`Reset`}
              variant="secondary"
              grow
              disabled={isNoEdit(edit)}
              onPress={() => setEdit(NO_EDIT)}
            />
            <Button label={t`Done`} grow busy={isSaving} onPress={finish} />
          </Row>
        </>
      }
    >
      <GestureStage>
        {(gestures) => (
          <View
            style={[styles.centered, styles.stage]}
            onLayout={({ nativeEvent: { layout } }) =>
              setStage({ width: layout.width, height: layout.height })
            }
          >
            {stage && (
              <Preview
                gestures={gestures}
                photo={photo}
                edit={edit}
                stage={stage}
                onChange={setEdit}
              />
            )}
          </View>
        )}
      </GestureStage>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles out of Android's back gesture at the screen's edges.
  stage: { flex: 1, margin: space.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
});
