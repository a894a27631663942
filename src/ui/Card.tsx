import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { RADIUS, space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.card, styles.padded, style]} {...props} />;
}

interface SectionProps extends ViewProps {
  title: string;
  /** A quiet button beside the title, such as "See all". */
  action?: ReactNode;
  footnote?: string;
}

export function Section({
  title,
  action,
  footnote,
  children,
  ...props
}: SectionProps): ReactElement {
  return (
    <Column gap="sm" {...props}>
      <Row justify="space-between" wrap>
        <Text variant="title" level={2} style={useStyles().shrink}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

/** A card of `ListRow`s with a line between them. */
export function List({ children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export interface ListRowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  detail?: string;
  /** Shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  danger?: boolean;
}

/** With `onPress` it is a button, named by its title unless `label` says otherwise. */
export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  label: ownLabel,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const label = ownLabel ?? (value === undefined ? title : `${title}, ${value}`);
  const detailText = detail !== undefined && (
    <Text variant="caption" tone="muted">
      {detail}
    </Text>
  );
  // Voice control needs a button's name to hold all of its text, so other detail sits outside it.
  const isDetailApart = onPress !== undefined && detail !== undefined && !label.includes(detail);
  const content = (
    <>
      {icon && <Icon icon={icon} tone={danger ? 'danger' : 'muted'} />}
      {leading}
      <View style={styles.text}>
        <View style={styles.titles}>
          <Text tone={danger ? 'danger' : 'ink'}>{title}</Text>
          {!isDetailApart && detailText}
        </View>
        {value !== undefined && (
          <Text variant="detail" tone="muted" style={styles.shrink}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined
        ? onPress && <Icon icon={ChevronRight} tone="muted" size={18} />
        : trailing}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} testID={props.testID}>
        {content}
      </View>
    );
  }
  return (
    <>
      <Touchable label={label} onPress={onPress} style={styles.row} {...props}>
        {content}
      </Touchable>
      {isDetailApart && <View style={[styles.apart, icon && styles.afterIcon]}>{detailText}</View>}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  padded: { padding: space.lg },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: colors.hairline },
  row: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  apart: {
    marginTop: -14,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'none',
  },
  afterIcon: { paddingLeft: 48 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
}));
