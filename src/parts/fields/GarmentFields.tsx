import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { FIELD_NAMES, FIELDS, fieldsThatAre, isBlank, type FieldName } from '@/domain/item/fields';
import type { Ranked } from '@/domain/recognition/guess';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { ControlProps, InputHandle } from './controlProps';
import type { FormProblems } from './formValues';
import { GarmentField, isTyped } from './GarmentField';
import { TagsField } from './TagsField';

const MORE = fieldsThatAre('more');

interface GarmentFieldsProps extends Omit<ControlProps, 'error'> {
  names?: readonly FieldName[];
  problems: FormProblems;
  guesses: Partial<Record<FieldName, Ranked<string>>>;
  /** Wraps a field so that the form can scroll to it. */
  anchor?: (field: string, content: ReactElement) => ReactElement;
  afterColor?: ReactNode;
  afterTags?: ReactNode;
  /** Goes last under "More details". */
  extra?: { control: ReactNode; hasValue: boolean; hasProblem: boolean };
}

/** A garment's fields in the table's order, then its tags, then "More details". */
export function GarmentFields({
  names = FIELD_NAMES,
  guesses,
  anchor = (_, content) => content,
  afterColor,
  afterTags,
  extra,
  ...form
}: GarmentFieldsProps): ReactElement {
  const styles = useStyles();
  const { values, problems, change } = form;
  const drawn = names.filter((name) => FIELDS[name].type !== 'currency');
  const more = MORE.filter((name) => drawn.includes(name));
  const first = drawn.filter((name) => !more.some((other) => other === name));

  // Nearly every garment has a pattern from its photo, which is no reason to open.
  const hasValue =
    extra?.hasValue || more.some((name) => name !== 'pattern' && !isBlank(values[name]));
  const hasProblem = extra?.hasProblem || more.some((name) => name in problems);
  // Unset until it opens or the user shuts it, so that clearing the last value hides nothing.
  const [isOpen, setOpen] = useState<boolean>();
  if (!isOpen && (hasProblem || (hasValue && isOpen === undefined))) setOpen(true);

  const [inputs] = useState(() => new Map<FieldName, InputHandle | null>());
  const draw = (name: FieldName, at: number, section: readonly FieldName[]): ReactElement => {
    const next = section.slice(at + 1).find(isTyped);
    return (
      <Fragment key={name}>
        {anchor(
          name,
          <GarmentField
            name={name}
            guess={guesses[name]}
            inputRef={(input) => void inputs.set(name, input)}
            onSubmit={next && (() => inputs.get(next)?.focus())}
            {...form}
          />,
        )}
        {name === 'color' && afterColor}
      </Fragment>
    );
  };

  return (
    <>
      {first.map(draw)}
      {anchor(
        'newTag',
        <TagsField
          value={values}
          error={problems.newTag}
          onChange={(update) => change((draft) => Object.assign(draft, update(draft)))}
        />,
      )}
      {afterTags}
      <Touchable
        label={t`More details`}
        aria-expanded={isOpen === true}
        style={styles.more}
        onPress={() => setOpen(!isOpen)}
      >
        <Text variant="label" tone="accent">{t`More details`}</Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="accent" />
      </Touchable>
      {isOpen && more.map(draw)}
      {isOpen && extra?.control}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  more: {
    minHeight: TOUCH_TARGET,
    marginBottom: -space.sm,
    paddingTop: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
