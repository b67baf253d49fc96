import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Names the action, never just "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<{ asked: (Question & { resolve: (yes: boolean) => void }) | null }>(
  () => ({ asked: null }),
);

function answer(yes: boolean): void {
  useQuestion.getState().asked?.resolve(yes);
  useQuestion.setState({ asked: null });
}

/** Asks before something that cannot be undone. `Alert.alert` would ask nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const asked = useQuestion((state) => state.asked);
  if (!asked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={asked.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} voice="heading">
            {asked.title}
          </Text>
          {!!asked.message && <Text ink="soft">{asked.message}</Text>}
          <View style={styles.buttons}>
            <Button
              kind="secondary"
              label={asked.cancelLabel ?? t('common.cancel')}
              onPress={() => answer(false)}
            />
            <Button
              kind={asked.danger ? 'danger' : 'primary'}
              label={asked.confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl },
  // The safe answer comes first for the keyboard's focus, and last on screen.
  buttons: { flexDirection: 'column-reverse', gap: SPACE.sm, marginTop: SPACE.md },
}));
