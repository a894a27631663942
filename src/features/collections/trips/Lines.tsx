import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { addLine, removeLine, setLinePacked } from '@/data/trips/commands';
import type { PackingLine } from '@/domain/trip/trip';
import { useCommand } from '@/state/useCommand';
import { useUndo } from '@/state/useUndo';
import { Button, IconButton } from '@/ui/Button';
import { List, ListRow } from '@/ui/Card';
import { Field, FieldError } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { TickRow } from './TickRow';
import type { NewLine } from './useNewLine';

function LineRow({ listId, line: { id, text, isPacked } }: { listId: string; line: PackingLine }) {
  const { run } = useCommand();
  const offerUndo = useUndo();
  const remove = async (): Promise<void> => {
    if (!(await run((store) => removeLine(store, id))).ok) return;
    offerUndo(t`Removed “${text}”`, (store) => addLine(store, listId, text, isPacked));
  };
  return (
    <TickRow
      isPacked={isPacked}
      setPacked={(store, packed) => setLinePacked(store, id, packed)}
      action={<IconButton label={t`Remove “${text}”`} icon={X} tone="muted" onPress={remove} />}
    >
      {(checkbox) => <ListRow title={text} {...checkbox} />}
    </TickRow>
  );
}

interface LinesProps {
  listId: string;
  lines: readonly PackingLine[];
  newLine: NewLine;
}

/** What goes in the bag beside clothes. */
export function Lines({ listId, lines, newLine }: LinesProps): ReactElement {
  return (
    <Column gap="sm">
      {lines.length > 0 && (
        <>
          <Text variant="heading" level={2}>{t`Other things`}</Text>
          <List>
            {lines.map((line) => (
              <LineRow key={line.id} listId={listId} line={line} />
            ))}
          </List>
        </>
      )}
      <Row align="flex-end">
        <Column grow>
          <Field
            label={t`Something else to pack`}
            placeholder={t`Charger`}
            enterKeyHint="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={newLine.text}
            onChangeText={newLine.setText}
            onSubmitEditing={() => void newLine.add()}
          />
        </Column>
        <Button label={t`Add`} variant="secondary" onPress={newLine.add} />
      </Row>
      <FieldError message={newLine.error} />
    </Column>
  );
}
