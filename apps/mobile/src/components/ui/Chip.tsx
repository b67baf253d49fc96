import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RADIUS, themedStyles } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipOptions extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** Leave it out for a chip that only leads somewhere. */
  selected?: boolean;
  /** An applied filter: it shows a cross, and a press removes it. */
  removable?: boolean;
  /** How many results it leads to. */
  count?: number;
}

/** A browser knows no selected button, only a pressed one. */
const SELECTED_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({
  label,
  icon,
  selected,
  removable,
  count,
  style,
  ...rest
}: ChipOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = selected || removable;
  const ink = active ? 'accent' : 'main';
  const state = rest.role ? 'aria-checked' : SELECTED_STATE;
  return (
    <Touchable
      {...{ [state]: selected }}
      aria-label={removable ? t('common.removeNamed', { name: label }) : undefined}
      style={[styles.chip, active && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} size={16} ink={ink} />}
      <Text voice="label" ink={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text voice="code" ink={active ? 'accent' : 'faint'}>
          {`(${count})`}
        </Text>
      )}
      {removable && <Icon icon={X} size={14} ink={ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accentInk, backgroundColor: palette.selected },
  label: { flexShrink: 1 },
}));
