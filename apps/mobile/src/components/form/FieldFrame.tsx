import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components/ui';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  optional?: boolean;
  problem?: string;
  children: ReactNode;
}

/** A label above its control, and under it the error, or else the hint. */
export function FieldFrame({
  label,
  hint,
  optional,
  problem,
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  const note = problem ?? hint;
  return (
    <Column gap="xs">
      {!!label && (
        <Row>
          <Text fill voice="label" ink="soft">
            {label}
          </Text>
          {optional && (
            <Text voice="caption" ink="faint">
              {t('common.form.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {!!note && (
        <Text
          role={problem ? 'alert' : undefined}
          aria-live="polite"
          voice="caption"
          ink={problem ? 'danger' : 'faint'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}
