import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/ui/Card';
import { useColors } from '@/ui/theme';

interface ActionRowProps extends Omit<ListRowProps, 'trailing'> {
  busy?: boolean;
}

/** A row that does something, so it has no chevron. */
export function ActionRow({ busy = false, ...row }: ActionRowProps): ReactElement {
  const colors = useColors();
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  return <ListRow aria-busy={busy} trailing={busy ? spinner : null} {...row} />;
}
