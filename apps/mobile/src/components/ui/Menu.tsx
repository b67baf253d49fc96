import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SPACE } from '@/theme';
import { Card } from './Card';
import { Icon, type Glyph } from './Icon';
import { Column, Hairline } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A card of rows with hairlines between them. */
export function MenuGroup({ children, ...rest }: Omit<ViewProps, 'hitSlop'>): ReactNode {
  return (
    <Card flush {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Hairline />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** A second line under the label. */
  detail?: string;
  /** A short value at the end of the row. */
  value?: string;
  danger?: boolean;
  /** Replaces the chevron. */
  end?: ReactNode;
}

export function MenuRow({
  label,
  icon,
  detail,
  value,
  danger,
  end,
  ...rest
}: MenuRowProps): ReactNode {
  const ink = danger ? 'danger' : 'main';
  return (
    <Touchable style={styles.row} {...rest}>
      {icon && <Icon icon={icon} ink={ink} />}
      <Column fill gap="none">
        <Text voice="label" ink={ink}>
          {label}
        </Text>
        {!!detail && (
          <Text voice="caption" ink="faint">
            {detail}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text voice="caption" ink="faint" align="end" style={styles.value}>
          {value}
        </Text>
      )}
      {end ?? <Icon icon={ChevronRight} size={18} ink="faint" mirrored />}
    </Touchable>
  );
}

/** One of several choices, in a `MenuGroup`, a list or a `Sheet`. */
export function OptionRow({ selected, ...row }: MenuRowProps & { selected: boolean }): ReactNode {
  return (
    <MenuRow
      role="radio"
      aria-checked={selected}
      end={<Icon icon={selected ? CircleCheck : Circle} ink={selected ? 'accent' : 'faint'} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  value: { maxWidth: '45%' },
});
