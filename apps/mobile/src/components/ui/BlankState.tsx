import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import type { LabelledAction } from './Notice';
import { Text } from './Text';

interface BlankStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** What to do next. */
  action?: LabelledAction;
  /** A failure never looks like an empty list. */
  failed?: boolean;
  children?: ReactNode;
}

export function BlankState({ icon, title, message, action, ...rest }: BlankStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={rest.failed ? 'alert' : undefined} style={styles.state}>
      <View style={[styles.disc, rest.failed && styles.failed]}>
        <Icon icon={icon} size={30} ink={rest.failed ? 'danger' : 'accent'} />
      </View>
      <Text role="heading" aria-level={2} voice="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text ink="faint" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && (
        <Button {...action} kind={rest.failed ? 'secondary' : 'primary'} style={styles.action} />
      )}
      {rest.children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  state: { alignItems: 'center', gap: SPACE.sm, paddingVertical: 48, paddingHorizontal: SPACE.lg },
  disc: {
    padding: 20,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.selected,
  },
  failed: { backgroundColor: palette.tones.danger.fill },
  message: { maxWidth: 320 },
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.xl },
}));
