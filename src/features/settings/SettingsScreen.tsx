import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TagIcon from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useCurrency } from '@/state/preferences';
import { List, ListRow, Section } from '@/ui/Card';
import { Screen } from '@/ui/Screen';

import { CurrencySheet } from './CurrencySheet';
import { CutOutsRow } from './CutOutsRow';
import { DeleteAllSheet } from './DeleteAllSheet';
import { LanguageRow } from './LanguageRow';

interface SettingsScreenProps {
  plan: ReactNode;
  tidyRow: ReactNode;
  /** The sections of other features. */
  children: ReactNode;
}

export function SettingsScreen({ plan, tidyRow, children }: SettingsScreenProps): ReactElement {
  const currency = useCurrency();
  const [sheet, setSheet] = useState<'currency' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Screen title={t`Settings`}>
      {plan}
      <Section title={t`Wardrobe`}>
        <List>
          <ListRow title={t`Tags`} icon={TagIcon} onPress={() => router.push('/tags')} />
          <ListRow
            title={t`Currency`}
            detail={t`For new prices`}
            value={currency}
            icon={Coins}
            onPress={() => setSheet('currency')}
          />
          <LanguageRow />
          <CutOutsRow />
          {tidyRow}
        </List>
      </Section>
      {children}
      <Section title={t`About`}>
        <List>
          <ListRow title={t`Privacy`} icon={ShieldCheck} onPress={() => router.push('/privacy')} />
          <ListRow title={t`Terms`} icon={FileText} onPress={() => router.push('/terms')} />
          <ListRow title={t`Licenses`} icon={Scale} onPress={() => router.push('/licenses')} />
        </List>
      </Section>
      <List>
        <ListRow
          title={t`Delete all data`}
          icon={Trash}
          danger
          onPress={() => setSheet('delete')}
        />
      </List>
      {sheet === 'currency' && currency && <CurrencySheet currency={currency} onClose={close} />}
      {sheet === 'delete' && <DeleteAllSheet onClose={close} />}
    </Screen>
  );
}
