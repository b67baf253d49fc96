/** The two ways a line of the table is drawn: a tile for a key value, and a ruled row. */
import { withoutDirectionMarks } from '@tajhiz/rules';
import type { SpecLine } from '@tajhiz/specs';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, LeaderRow, Row, Text, Touchable } from '@/components/ui';
import { COLUMN_WIDTH, RADIUS, SPACE, themedStyles } from '@/theme';
import { SpecValue, spoken } from './SpecValue';

interface LineProps {
  line: SpecLine;
  askable: boolean;
  onPress: (line: SpecLine) => void;
}

const CHARACTER_WIDTH = 8;
/** With fewer characters than this to a row, few would fit, and a mix of both layouts reads badly. */
const LEAST_ROOM = 20;
/** The screen's and the card's padding, the help mark and the shortest leader. */
const ROW_MARGINS = 4 * SPACE.lg + 40;
/** The screen's padding, that of two tiles, and the gap between them. */
const TILE_MARGINS = 2 * SPACE.lg + 4 * SPACE.md + SPACE.sm;

/** About how many characters fit across the screen, once these margins are taken. */
function useRoom(margins: number): number {
  const { width, fontScale } = useWindowDimensions();
  return (Math.min(width, COLUMN_WIDTH) - margins) / (CHARACTER_WIDTH * fontScale);
}

function Label({ line, voice }: { line: SpecLine; voice: 'body' | 'caption' }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Text voice={voice} ink={voice === 'body' ? 'soft' : 'faint'} style={styles.label}>
        {line.label}
      </Text>
      {line.help !== null && <Icon icon={CircleQuestionMark} size={14} ink="faint" />}
    </Row>
  );
}

interface LineButtonProps extends LineProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function LineButton({ line, askable, onPress, ...rest }: LineButtonProps): ReactNode {
  const { t } = useTranslation();
  const said = spoken(t, line.label, line);
  const label = askable && line.value === null ? `${said} · ${t('specs.table.ask')}` : said;
  return (
    <Touchable testID="spec-line" aria-label={label} onPress={() => onPress(line)} {...rest} />
  );
}

/** Two to a line, or the whole line for a long value or a word that half of it would cut. */
export function KeyTile(props: LineProps): ReactNode {
  const { line, askable } = props;
  const styles = useStyles();
  const half = useRoom(TILE_MARGINS) / 2;
  const value = withoutDirectionMarks(line.value ?? '');
  const words = `${line.label} ${value}`.split(' ');
  const isWide =
    half < LEAST_ROOM / 2 || value.length > 1.6 * half || words.some((word) => word.length > half);
  return (
    <LineButton
      {...props}
      style={[styles.tile, isWide && styles.wide, line.value === null && styles.blank]}
    >
      <Label line={line} voice="caption" />
      <SpecValue stated={line} askable={askable} />
    </LineButton>
  );
}

/** A value that cannot share a line with its label goes under it, where it has the whole width. */
export function SpecRow(props: LineProps): ReactNode {
  const { line, askable } = props;
  const styles = useStyles();
  const room = useRoom(ROW_MARGINS);
  const lengthOf = (text: string | null): number => withoutDirectionMarks(text ?? '').length;
  const valueLength =
    line.value === null ? room : Math.max(lengthOf(line.value), lengthOf(line.remark));
  const stacks =
    room < LEAST_ROOM || lengthOf(line.label) + valueLength > room || valueLength > room * 0.7;
  return (
    <LineButton {...props} style={styles.row}>
      {stacks ? (
        <>
          <Label line={line} voice="body" />
          <SpecValue stated={line} askable={askable} />
        </>
      ) : (
        <LeaderRow label={<Label line={line} voice="body" />}>
          <SpecValue stated={line} align="end" />
        </LeaderRow>
      )}
    </LineButton>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { flexShrink: 1 },
  row: { justifyContent: 'center', paddingVertical: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  wide: { flexBasis: '100%' },
  blank: { borderColor: palette.line, backgroundColor: palette.page },
}));
