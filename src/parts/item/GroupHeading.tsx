import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemGroup } from '@/domain/item/groups';
import { useFormat } from '@/state/locale';
import { categoryGroupLabel } from '@/text/fields';
import { kindLabel } from '@/text/kinds';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

function titleOf({ category, kind }: ItemGroup): string {
  if (kind) return kindLabel(kind);
  const group = categoryGroupLabel(category);
  return kind === null ? t`${group} without a kind` : group;
}

export function GroupHeading({ group }: { group: ItemGroup }): ReactElement {
  const format = useFormat();
  return (
    <Row align="baseline" style={styles.row}>
      <Text variant="title" level={2} style={styles.title}>
        {titleOf(group)}
      </Text>
      <Text variant="detail" tone="muted">
        {format.number(group.items.length)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.xs, marginBottom: -space.xs },
  title: { flexShrink: 1 },
});
