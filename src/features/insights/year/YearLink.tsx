import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { coverPieces } from '@/domain/insights/cover';
import { COVER } from '@/ui/coverColors';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { Arch } from './Arch';
import { useYear } from './useYear';

const PIECES = 3;

function Glimpse({ year }: { year: string }): ReactElement {
  return (
    <>
      {coverPieces(useYear(year)?.pieces ?? [], PIECES).map((item) => (
        <Arch key={item.id} item={item} variant="thumb" style={styles.arch} />
      ))}
    </>
  );
}

interface YearLinkProps {
  year: string;
  /** They need the whole log, so a screen asks for them once it has drawn the rest. */
  showsPieces: boolean;
}

export function YearLink({ year, showsPieces }: YearLinkProps): ReactElement {
  const name = t`Year in review`;
  return (
    <Touchable
      label={`${year} ${name}`}
      onPress={() => router.navigate(`/year/${year}`)}
      style={styles.link}
    >
      <Column gap="none" grow style={styles.words}>
        <Text variant="display" style={styles.year}>
          {year}
        </Text>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
      </Column>
      {showsPieces && <Glimpse year={year} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: RADIUS,
    backgroundColor: COVER.ground,
  },
  words: { paddingVertical: space.lg },
  year: { color: COVER.ink },
  name: { color: COVER.gold },
  arch: { width: 56 },
});
