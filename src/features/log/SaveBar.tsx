import { t } from '@lingui/core/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import type { FieldMessages } from '@/domain/errors';
import { isActive } from '@/domain/item/item';
import { KeepLookSheet } from '@/parts/outfit/KeepLookSheet';
import { Button, IconButton } from '@/ui/Button';
import { FieldError, useFieldStyles } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { space, useColors } from '@/ui/theme';

import type { Draft } from './useDraft';

/** The fields whose messages the bar shows. */
export const SAVE_BAR_FIELDS = ['note', 'itemIds'];

interface SaveBarProps {
  draft: Draft;
  problems: FieldMessages;
  busy: boolean;
  isPlan: boolean;
  /** False while another button is the screen's main action. */
  isMain?: boolean;
  onSave: () => Promise<void>;
}

export function SaveBar({
  draft,
  problems,
  busy,
  isPlan,
  isMain = true,
  onSave,
}: SaveBarProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [isKeeping, setKeeping] = useState(false);
  // A message goes as soon as what it was about changes.
  const [tried, setTried] = useState<Draft>();
  const noteProblem = tried?.note === draft.note ? problems.note : undefined;
  const itemsProblem = tried?.items === draft.items ? problems.itemIds : undefined;

  const save = (): Promise<void> => {
    Keyboard.dismiss();
    setTried(draft);
    return onSave();
  };
  return (
    <>
      <FieldError message={noteProblem ?? itemsProblem} />
      <Row gap="none">
        <TextInput
          aria-label={t`Note`}
          aria-invalid={noteProblem !== undefined}
          autoComplete="off"
          enterKeyHint="done"
          placeholder={t`Note`}
          placeholderTextColor={colors.muted}
          value={draft.note}
          onChangeText={(note) => draft.change({ note })}
          style={[fieldStyles.input, styles.note, noteProblem !== undefined && fieldStyles.invalid]}
        />
        <IconButton
          label={t`Keep as a look`}
          icon={Bookmark}
          disabled={!draft.items.some(isActive)}
          onPress={() => setKeeping(true)}
        />
        <Button
          label={isPlan ? t`Save plan` : t`Save`}
          variant={isMain ? 'primary' : 'secondary'}
          busy={busy}
          onPress={save}
          style={!isPlan && styles.save}
        />
      </Row>
      {isKeeping && <KeepLookSheet items={draft.items} onClose={() => setKeeping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, minWidth: 0 },
  save: { paddingHorizontal: space.xxl },
});
