import type { ReactElement } from 'react';

import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import type { LegalPage } from './legalPage';

export function LegalScreen({ page }: { page: LegalPage }): ReactElement {
  return (
    <Screen title={page.title}>
      <Text variant="title">{page.summary}</Text>
      {Object.entries(page.sections).map(([heading, text]) => (
        <Column key={heading} gap="xs">
          <Text variant="heading" level={2}>
            {heading}
          </Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Screen>
  );
}
