import { t } from '@lingui/core/macro';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';

import { AUTOMATIC_CUT_OUTS } from '@/data/preferences';
import { setAutomaticCutOuts } from '@/data/recognition/commands';
import { usePreference } from '@/state/preferences';
import { useCommand } from '@/state/useCommand';
import { ListRow } from '@/ui/Card';
import { SwitchMark } from '@/ui/SwitchMark';

export function CutOutsRow(): ReactElement {
  const isOn = usePreference(AUTOMATIC_CUT_OUTS);
  const command = useCommand();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isOn === true}
      title={t`Cut out new photos`}
      icon={WandSparkles}
      trailing={isOn !== undefined && <SwitchMark isOn={isOn} />}
      onPress={() => command.run((store) => setAutomaticCutOuts(store, !isOn))}
    />
  );
}
