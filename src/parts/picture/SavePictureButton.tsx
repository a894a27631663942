import { plural, t } from '@lingui/core/macro';
import ImageDown from 'lucide-react-native/icons/image-down';
import type { ReactElement } from 'react';

import type { Poster } from '@/domain/photo/poster';
import { sendFile } from '@/state/sendFile';
import { useCommand } from '@/state/useCommand';
import { describeFailure } from '@/text/failures';
import { Button, type ButtonProps } from '@/ui/Button';
import { toast } from '@/ui/toast';

import { usePainter } from './usePainter';

interface SavePictureButtonProps extends Pick<ButtonProps, 'variant' | 'grow' | 'disabled'> {
  /** Without its extension. */
  fileName: string;
  /** Called at the tap. */
  poster: () => Poster;
}

/** Hands one JPEG with no metadata to the share sheet, or in a browser downloads it. */
export function SavePictureButton({
  fileName,
  poster,
  variant = 'secondary',
  ...button
}: SavePictureButtonProps): ReactElement {
  const { paint, easel } = usePainter();
  const { run, busy } = useCommand();
  const save = async (): Promise<void> => {
    const painted = await run(() => paint(poster()));
    if (!painted.ok) return;
    const { jpeg, missingPhotos } = painted.value;
    // Outside the command, since a share sheet may never answer and the button would stay busy.
    const delivery = await sendFile(t`Save as picture`, {
      name: `${fileName}.jpg`,
      kind: 'picture',
      writeTo: (write) => write(jpeg),
    });
    if (delivery !== null && missingPhotos > 0) {
      toast(
        plural(missingPhotos, {
          one: '# photo is missing, so the picture was made without it.',
          other: '# photos are missing, so the picture was made without them.',
        }),
      );
    } else if (delivery === 'saved') toast(t`Picture saved`);
  };
  return (
    <>
      <Button
        label={t`Save as picture`}
        icon={ImageDown}
        variant={variant}
        busy={busy}
        onPress={() =>
          save().catch((error: unknown) => toast(describeFailure(error), { error: true }))
        }
        {...button}
      />
      {easel}
    </>
  );
}
