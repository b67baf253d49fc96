import type { OrderSlip } from '@tajhiz/contract';
import { spellDate, type OrderStatus } from '@tajhiz/rules';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';
import { useLanguage } from '@/stores/preferences';
import { RADIUS, SPACE, themedStyles } from '@/theme';

const TO_THE_DOOR = ['confirmed', 'shipped', 'delivered'] as const;
const DOT = 20;

const isStop = (status: OrderStatus): boolean => status === 'cancelled' || status === 'rejected';

/** What has happened, with its time, and then the steps still to come. */
export function OrderTimeline({ order }: { order: OrderSlip }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const past = order.events.map(({ status, at }) => ({
    status,
    label: t(`orders.status.${status}`),
    when: `${spellDate(at, language, 'dayInYear')}, ${spellDate(at, language, 'time')}`,
  }));
  const coming = (isStop(order.status) ? [] : TO_THE_DOOR)
    .filter((status) => !past.some((step) => step.status === status))
    .map((status) => ({ status, label: t(`orders.step.${status}`), when: null }));
  const steps = [...past, ...coming];

  return (
    <View role="list" aria-label={t('orders.timeline')}>
      {steps.map(({ status, label, when }, index) => {
        const next = steps[index + 1];
        const stop = isStop(status);
        return (
          <Row key={status} role="listitem" gap="md" align="stretch">
            <View style={styles.rail}>
              <View style={[styles.dot, !!when && (stop ? styles.stopped : styles.done)]}>
                {!!when && (
                  <Icon icon={stop ? X : Check} size={13} ink={stop ? 'danger' : 'onAccent'} />
                )}
              </View>
              {next && <View style={[styles.link, !!next.when && styles.travelled]} />}
            </View>
            <Row fill wrap spread style={next && styles.spaced}>
              <Text
                voice={status === order.status ? 'strong' : 'body'}
                ink={when ? 'main' : 'faint'}
              >
                {label}
              </Text>
              <Text voice="caption" ink="faint">
                {when ?? t('orders.step.toCome')}
              </Text>
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DOT,
    height: DOT,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: palette.line,
  },
  done: { borderColor: palette.accent, backgroundColor: palette.accent },
  stopped: { borderColor: palette.tones.danger.ink, backgroundColor: palette.tones.danger.fill },
  link: { flex: 1, width: 2, backgroundColor: palette.hairline },
  travelled: { backgroundColor: palette.accent },
  spaced: { paddingBottom: SPACE.md },
}));
