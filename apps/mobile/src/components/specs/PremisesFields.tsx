import { westernDigits } from '@tajhiz/rules';
import { GASES, SUPPLIES } from '@tajhiz/specs';
import { useState, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceField, FieldFrame } from '@/components/form';
import { useBoundField, type FieldProps } from '@/components/form/form';
import { Input, Text } from '@/components/ui';
import { SPACE } from '@/theme';

interface Measure {
  unit: string;
  /** How many of the form's units one typed unit is. */
  scale: number;
}

function readMeasure(typed: string, { unit, scale }: Measure): number | null {
  const figure = westernDigits(typed).toLowerCase().replace(unit.toLowerCase(), '').trim();
  if (typed.trim() === '') return null;
  return /^\d+([.,]\d*)?$/.test(figure)
    ? Math.round(Number(figure.replace(',', '.')) * scale)
    : NaN;
}

/** The form holds the number, and the field keeps the text as typed. */
function MeasureField<Typed extends FieldValues, Read>({
  unit,
  scale,
  ...field
}: FieldProps<Typed, Read> & Measure): ReactNode {
  const { ref, value, onChange, onBlur, problem } = useBoundField(field);
  const [typed, setTyped] = useState(value ? String(value / scale).replace('.', ',') : '');
  return (
    <FieldFrame {...field} problem={problem}>
      <Input
        ltr
        ref={ref}
        aria-label={field.label}
        inputMode="decimal"
        maxLength={8}
        value={typed}
        onBlur={onBlur}
        onChangeText={(text) => {
          setTyped(text);
          onChange(readMeasure(text, { unit, scale }));
        }}
        invalid={problem !== undefined}
        end={
          <Text voice="figure" ink="faint" style={styles.unit}>
            {unit}
          </Text>
        }
      />
    </FieldFrame>
  );
}

/** For any form whose values have `premises`. */
export function PremisesFields<Typed extends FieldValues, Read>({
  control,
}: {
  control: Control<Typed, unknown, Read>;
}): ReactNode {
  const { t } = useTranslation();
  const field = (name: 'supply' | 'amperes' | 'gas' | 'doorMm'): FieldProps<Typed, Read> => ({
    control,
    name: `premises.${name}` as FieldPath<Typed>,
    label: t(`specs.premises.${name}.label`),
    hint: t(`specs.premises.${name}.hint`),
  });
  const unknown = { value: null, label: t('specs.premises.unknown') };
  return (
    <>
      <ChoiceField
        {...field('supply')}
        choices={[
          ...SUPPLIES.map((value) => ({ value, label: t(`specs.premises.supply.${value}`) })),
          unknown,
        ]}
      />
      <MeasureField optional {...field('amperes')} unit="A" scale={1} />
      <ChoiceField
        {...field('gas')}
        choices={[
          ...GASES.map((value) => ({ value, label: t(`specs.premises.gas.${value}`) })),
          unknown,
        ]}
      />
      <MeasureField optional {...field('doorMm')} unit="cm" scale={10} />
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingHorizontal: SPACE.md } });
