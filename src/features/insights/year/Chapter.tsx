import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

import { Column } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/Text';
import { space } from '@/ui/theme';

export const PANEL_RADIUS = 24;

/** Each platform's way to keep one word from standing alone on the last line. */
const BALANCED = Platform.select<TextProps>({
  web: { style: { textWrap: 'balance' } as TextStyle },
  default: { textBreakStrategy: 'balanced', lineBreakStrategyIOS: 'push-out' },
});

interface ChapterProps {
  title: string;
  /** With nothing to say, the title takes its place. */
  finding?: string | null;
  footnote?: string;
  children: ReactNode;
}

export function Chapter({ title, finding, footnote, children }: ChapterProps): ReactElement {
  return (
    <Column role="group" aria-label={title} gap="lg" style={styles.chapter}>
      <Column gap="xs" style={styles.words}>
        <Text
          variant={finding ? 'captionStrong' : 'display'}
          tone={finding ? 'accent' : 'ink'}
          level={2}
          {...BALANCED}
          center
        >
          {title}
        </Text>
        {finding ? (
          <Text variant="display" center {...BALANCED}>
            {finding}
          </Text>
        ) : null}
      </Column>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="muted" center style={styles.words}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chapter: { paddingTop: space.xl },
  words: { paddingHorizontal: space.sm },
});
