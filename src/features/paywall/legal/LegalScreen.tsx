import type { ReactElement } from 'react';

import { label } from '@/text/label';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import type { LegalPage } from './legalPage';

export function LegalScreen({ page }: { page: LegalPage }): ReactElement {
  return (
    <Screen title={label(page.title)}>
      <Text variant="title">{label(page.summary)}</Text>
      {page.sections.map(([heading, text]) => (
        <Column key={heading.id} gap="xs">
          <Text variant="heading" level={2}>
            {label(heading)}
          </Text>
          <Text selectable>{label(text)}</Text>
        </Column>
      ))}
    </Screen>
  );
}
