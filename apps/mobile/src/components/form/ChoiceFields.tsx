import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCityName } from '@/api/cities';
import { chooseCity } from '@/components/cities/chooseCity';
import {
  Chip,
  Icon,
  MenuGroup,
  OptionRow,
  Row,
  SwitchRow,
  Text,
  Touchable,
  type Glyph,
} from '@/components/ui';
import { useInputFrame } from '@/components/ui/Input';
import { FieldFrame } from './FieldFrame';
import { useBoundField, type FieldProps } from './form';

interface Choice {
  value: string | number | boolean | null;
  label: string;
  detail?: string;
  icon?: Glyph;
  disabled?: boolean;
}

/** One of a few choices: as chips, or as rows when they need a line of detail. */
export function ChoiceField<Typed extends FieldValues, Read>({
  choices,
  ...field
}: FieldProps<Typed, Read> & { choices: readonly Choice[] }): ReactNode {
  const { value: chosen, onChange, problem } = useBoundField(field);
  const asRows = choices.some((choice) => choice.detail);
  const options = choices.map(({ value, detail, ...choice }) => {
    const option = { ...choice, selected: value === chosen, onPress: () => onChange(value) };
    return asRows ? (
      <OptionRow key={String(value)} detail={detail} {...option} />
    ) : (
      <Chip key={String(value)} role="radio" {...option} />
    );
  });
  return (
    <FieldFrame {...field} problem={problem}>
      {asRows ? (
        <MenuGroup role="radiogroup" aria-label={field.label}>
          {options}
        </MenuGroup>
      ) : (
        <Row wrap role="radiogroup" aria-label={field.label}>
          {options}
        </Row>
      )}
    </FieldFrame>
  );
}

export function SwitchField<Typed extends FieldValues, Read>({
  disabled,
  ...field
}: FieldProps<Typed, Read> & { disabled?: boolean }): ReactNode {
  const { value, onChange, problem } = useBoundField(field);
  return (
    <FieldFrame problem={problem}>
      <MenuGroup>
        <SwitchRow
          label={field.label}
          detail={field.hint}
          value={Boolean(value)}
          onChange={onChange}
          disabled={disabled}
        />
      </MenuGroup>
    </FieldFrame>
  );
}

/** Holds a city's id, and opens the city picker. */
export function CityField<Typed extends FieldValues, Read>(
  field: FieldProps<Typed, Read>,
): ReactNode {
  const { t } = useTranslation();
  const frame = useInputFrame();
  const cityName = useCityName();
  const { value, onChange, problem } = useBoundField(field);
  const selected = value ? String(value) : null;
  const shown = selected ? cityName(selected) : t('common.cities.choose');
  return (
    <FieldFrame {...field} problem={problem}>
      <Touchable
        aria-label={`${field.label}, ${shown}`}
        onPress={() => chooseCity({ selected, onChoose: onChange })}
        style={[frame.box, frame.padded, !!problem && frame.invalid]}
      >
        <Text fill voice="input" ink={selected ? 'main' : 'faint'}>
          {shown}
        </Text>
        <Icon icon={ChevronRight} size={18} ink="faint" mirrored />
      </Touchable>
    </FieldFrame>
  );
}
