import { t } from '@lingui/core/macro';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';

import type { Day } from '@/domain/day';
import { usePlanCommands } from '@/state/plans';
import { useWeather } from '@/state/weather';
import { Button } from '@/ui/Button';

interface PlanWeekButtonProps {
  /** The first of the seven days. */
  from: Day;
  onPlanned?: () => unknown;
}

export function PlanWeekButton({ from, onPlanned }: PlanWeekButtonProps): ReactElement {
  const plans = usePlanCommands();
  // Only what the user chose. The command learns the habits itself.
  const { weather } = useWeather(undefined);
  return (
    <Button
      label={t`Plan the week`}
      icon={CalendarRange}
      variant="secondary"
      busy={plans.busy}
      onPress={async () => (await plans.fillWeek(from, weather)) && onPlanned?.()}
    />
  );
}
