import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';

import { asIfOwned } from '@/domain/shop/wish';
import { Composer, ComposerSwitch } from '@/parts/canvas/Composer';
import { canvasPoster } from '@/parts/canvas/poster';
import { useComposition } from '@/parts/canvas/useComposition';
import { SavePictureButton } from '@/parts/picture/SavePictureButton';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { WithWish, type WishProps } from './WithWish';

/** A wish cannot be part of a look, so what is tried here is kept only as a picture. */
function Fitting({ wish }: WishProps): ReactElement {
  const composition = useComposition({ guest: useMemo(() => asIfOwned(wish), [wish]) });
  return (
    <Screen
      title={t`Try it with your clothes`}
      scroll={false}
      footer={
        <Row wrap>
          <ComposerSwitch composition={composition} />
          <SavePictureButton
            grow
            fileName="outfit"
            poster={() => canvasPoster(composition.items, composition.arrangement)}
          />
        </Row>
      }
    >
      <Composer composition={composition} />
    </Screen>
  );
}

export function TryScreen(): ReactElement {
  return <WithWish Shown={Fitting} />;
}
