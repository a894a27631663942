import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { readBundledFile } from '@/device/files/bundledFile';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import notice from '../../../assets/model/notice.txt';

/** The file is wrapped for a terminal, which would leave ragged lines on a phone. */
async function readParagraphs(): Promise<string[]> {
  const text = new TextDecoder().decode(await readBundledFile(notice));
  return text.split(/\n\s*\n/).map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

/** The model's license must reach everyone who gets its weights. */
export function LicensesScreen(): ReactElement {
  const { data: paragraphs } = useQuery({ queryKey: ['licenses'], queryFn: readParagraphs });
  return (
    <Screen title={t`Licenses`}>
      {paragraphs?.map((paragraph, index) => (
        <Text key={index} variant="caption" selectable>
          {paragraph}
        </Text>
      ))}
    </Screen>
  );
}
