import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, LtrText, Row, showToast, Text } from '@/components/ui';
import { SPACE } from '@/theme';

interface CopyableValueProps {
  label: string;
  /** What goes to the clipboard: bare, as a bank's or a carrier's form wants it. */
  value: string;
  /** How it is shown, where that differs. */
  children?: ReactNode;
}

export function CopyableValue({ label, value, children }: CopyableValueProps): ReactNode {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    const copied = await setStringAsync(value);
    showToast({ message: t(copied ? 'orders.copied' : 'orders.notCopied'), failed: !copied });
  }

  return (
    <Row gap="none">
      <Column fill gap="none">
        <Text voice="caption" ink="faint">
          {label}
        </Text>
        {children ?? <LtrText>{value}</LtrText>}
      </Column>
      <IconButton
        icon={Copy}
        size={18}
        ink="accent"
        label={t('orders.copy', { label })}
        onPress={() => void copy()}
        style={styles.button}
      />
    </Row>
  );
}

/** Its empty edges take no room, which leaves a whole RIB one line on the smallest phone. */
const styles = StyleSheet.create({ button: { marginHorizontal: -SPACE.md } });
