import { t } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { Tick } from '@/parts/fields/SearchSheet';
import { chooseLanguage, useLanguages } from '@/state/locale';
import { useCommand } from '@/state/useCommand';
import { List, ListRow } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';

function choiceLabel(choice: Language | null): string {
  return choice === null ? t`Same as device` : LANGUAGE_NAMES[choice];
}

export function LanguageRow(): ReactElement {
  const { chosen, language } = useLanguages();
  const [isOpen, setOpen] = useState(false);
  const command = useCommand();
  const choose = async (choice: Language | null): Promise<void> => {
    if ((await command.run(() => chooseLanguage(choice))).ok) setOpen(false);
  };
  return (
    <>
      <ListRow
        title={t`Language`}
        value={choiceLabel(language)}
        icon={Languages}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t`Language`} onClose={() => setOpen(false)}>
          <List>
            {[null, ...LANGUAGES].map((choice) => (
              <ListRow
                key={choice ?? 'device'}
                title={choiceLabel(choice)}
                role="radio"
                aria-checked={choice === chosen}
                trailing={choice === chosen && <Tick />}
                onPress={() => choose(choice)}
              />
            ))}
          </List>
        </Sheet>
      )}
    </>
  );
}
