import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/domain/item/item';
import { Button, IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';

import type { Stepping } from './useStepping';
import { WearButton } from './WearButton';

interface ItemFooterProps {
  item: Item;
  stepping: Stepping | undefined;
}

export function ItemFooter({ item, stepping }: ItemFooterProps): ReactElement {
  const arrow = (label: string, icon: typeof ChevronLeft, step?: () => void): ReactElement => (
    <IconButton label={label} icon={icon} repeats disabled={!step} onPress={() => step?.()} />
  );
  return (
    <Row gap="none" style={stepping && styles.toTheEdges}>
      {stepping && arrow(t`Previous item`, ChevronLeft, stepping.onPrevious)}
      <Row wrap grow>
        <Button
          label={t`Edit`}
          variant="secondary"
          grow
          onPress={() => router.navigate(`/item/${item.id}/edit`)}
        />
        <WearButton item={item} />
      </Row>
      {stepping && arrow(t`Next item`, ChevronRight, stepping.onNext)}
    </Row>
  );
}

const styles = StyleSheet.create({ toTheEdges: { marginHorizontal: -space.md } });
