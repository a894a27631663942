import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';

import type { Store } from '@/data/store';
import { useCommand } from '@/state/useCommand';
import type { ListRowProps } from '@/ui/Card';
import { haptics } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';

interface TickRowProps {
  isPacked: boolean;
  setPacked: (store: Store, isPacked: boolean) => Promise<void>;
  /** An icon button after the tick. */
  action: ReactNode;
  children: (
    checkbox: Pick<ListRowProps, 'role' | 'aria-checked' | 'trailing' | 'onPress'>,
  ) => ReactNode;
}

/** Each row runs its own command, so that quick ticks on several rows all count. */
export function TickRow({ isPacked, setPacked, action, children }: TickRowProps): ReactElement {
  const { run } = useCommand();
  const onPress = (): Promise<unknown> => {
    haptics.select();
    return run((store) => setPacked(store, !isPacked));
  };
  const trailing = (
    <Icon icon={isPacked ? CircleCheck : Circle} tone={isPacked ? 'accent' : 'muted'} size={26} />
  );
  return (
    <Row gap="none">
      <Column grow>
        {children({ role: 'checkbox', 'aria-checked': isPacked, trailing, onPress })}
      </Column>
      {action}
    </Row>
  );
}
