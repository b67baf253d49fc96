import { withoutDirectionMarks } from '@tajhiz/rules';
import type { SpecLine } from '@tajhiz/specs';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '@/components/ui';

export type Stated = Pick<SpecLine, 'value' | 'remark' | 'calculated' | 'isFigure'>;

function notesOf(t: TFunction, { remark, calculated }: Stated): string[] {
  return [remark ?? '', calculated ? t('specs.table.calculated') : ''].filter(Boolean);
}

/** A value with its label, as it is spoken, copied and searched. */
export function spoken(t: TFunction, label: string, stated: Stated): string {
  const value = [stated.value ?? t('specs.table.notStated'), ...notesOf(t, stated)].join(', ');
  return withoutDirectionMarks(`${label}\u00a0: ${value}`);
}

interface SpecValueProps {
  stated: Stated;
  align?: 'start' | 'end';
  /** For the narrow columns of a comparison. */
  small?: boolean;
  /** Offers to ask the supplier for a value that is missing. */
  askable?: boolean;
}

export function SpecValue({ stated, align = 'start', small, askable }: SpecValueProps): ReactNode {
  const { t } = useTranslation();
  const voices = small
    ? ({ figure: 'code', words: 'caption' } as const)
    : ({ figure: 'figure', words: 'label' } as const);
  return (
    <Column gap="none">
      {stated.value === null ? (
        <Text voice="caption" ink="faint" align={align}>
          {t(small ? 'specs.compare.notStated' : 'specs.table.notStated')}
          {askable && ' · '}
          {askable && (
            <Text voice="caption" ink="accent" style={UNDERLINED}>
              {t('specs.table.ask')}
            </Text>
          )}
        </Text>
      ) : (
        <Text voice={stated.isFigure ? voices.figure : voices.words} align={align}>
          {stated.value}
        </Text>
      )}
      {notesOf(t, stated).map((note) => (
        <Text key={note} voice="caption" ink="faint" align={align}>
          {note}
        </Text>
      ))}
    </Column>
  );
}

const UNDERLINED = { textDecorationLine: 'underline' } as const;
