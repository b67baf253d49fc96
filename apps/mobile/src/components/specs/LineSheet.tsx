import type { SpecLine } from '@tajhiz/specs';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet, showToast, Text } from '@/components/ui';
import { SpecValue, spoken } from './SpecValue';

/** One line of the table: what its term means, and a way to copy it. */
export function LineSheet({
  line,
  onClose,
}: {
  line: SpecLine | null;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!line) return null;

  async function copy(text: string): Promise<void> {
    const copied = await setStringAsync(text.replace(/\u00a0/g, ' '));
    onClose();
    showToast({
      message: t(copied ? 'specs.table.copied' : 'specs.table.notCopied'),
      failed: !copied,
    });
  }

  return (
    <Sheet open onClose={onClose} title={line.label}>
      <Card>
        <SpecValue stated={line} />
      </Card>
      {line.help !== null && <Text ink="soft">{line.help}</Text>}
      {line.calculated && <Text ink="soft">{t('specs.table.howCalculated')}</Text>}
      <Button
        kind="secondary"
        icon={Copy}
        label={t('specs.table.copy')}
        onPress={() => void copy(spoken(t, line.label, line))}
      />
    </Sheet>
  );
}
