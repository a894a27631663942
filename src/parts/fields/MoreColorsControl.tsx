import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import { COLOR_SWATCHES, type Color } from '@/domain/item/choices';
import { FIELDS, type FieldsLike } from '@/domain/item/fields';
import { toggled } from '@/domain/toggle';
import { colorLabel, fieldLabel } from '@/text/fields';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';

import type { ControlProps } from './controlProps';

/** The chosen colors as chips. The rest are offered on request, so the form has one palette. */
export function MoreColorsControl({
  name,
  values,
  change,
  error,
}: ControlProps & { name: FieldsLike<{ type: 'choices' }> }): ReactElement {
  const [isOffering, setOffering] = useState(false);
  const { options, most } = FIELDS[name];
  const chosen = values[name];
  const others = options.filter((color) => color !== values.color && !chosen.includes(color));
  const toggle = (color: Color): void => {
    setOffering(false);
    change((draft) => (draft[name] = toggled(draft[name], color)));
  };
  return (
    <FieldFrame label={fieldLabel(name)} error={error}>
      <ChipGroup role="group" aria-label={fieldLabel(name)}>
        {chosen.map((color) => {
          const colorName = colorLabel(color);
          return (
            <Chip
              key={color}
              label={colorName}
              aria-label={t`Remove ${colorName}`}
              swatch={COLOR_SWATCHES[color]}
              trailingIcon={X}
              onPress={() => toggle(color)}
            />
          );
        })}
        {chosen.length < most && (
          <Chip
            label={t`Add color`}
            icon={Plus}
            aria-expanded={isOffering}
            onPress={() => setOffering(!isOffering)}
          />
        )}
      </ChipGroup>
      {isOffering && (
        <ChipGroup>
          {others.map((color) => (
            <Chip
              key={color}
              label={colorLabel(color)}
              swatch={COLOR_SWATCHES[color]}
              onPress={() => toggle(color)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldFrame>
  );
}
