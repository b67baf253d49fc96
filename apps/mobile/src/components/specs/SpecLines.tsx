/** The two ways a line of the table is drawn: a tile for a key value, and a ruled row. */
import type { SpecLine } from '@tajhiz/specs';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Icon, LeaderRow, Row, Text, Touchable } from '@/components/ui';
import { COLUMN_WIDTH, RADIUS, SPACE, themedStyles } from '@/theme';
import { SpecValue, spoken } from './SpecValue';

interface LineProps {
  line: SpecLine;
  askable: boolean;
  onPress: (line: SpecLine) => void;
}

const CHARACTER_WIDTH = 8;
/** The screen's and the card's padding, the help mark and the shortest leader. */
const ROW_MARGINS = 4 * SPACE.lg + 40;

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

function LineButton({
  line,
  askable,
  onPress,
  kind,
  children,
}: LineProps & { kind: 'tile' | 'row'; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const asks = askable && line.value === null;
  const said = spoken(t, line.label, line);
  return (
    <Touchable
      testID="spec-line"
      aria-label={asks ? `${said} · ${t('specs.table.ask')}` : said}
      onPress={() => onPress(line)}
      style={[styles[kind], kind === 'tile' && line.value === null && styles.blank]}
    >
      {children}
    </Touchable>
  );
}

export function KeyTile(props: LineProps): ReactNode {
  return (
    <LineButton {...props} kind="tile">
      <Label line={props.line} voice="caption" />
      <SpecValue stated={props.line} askable={props.askable} />
    </LineButton>
  );
}

/** A value that cannot share a line with its label goes under it, where it has the whole width. */
export function SpecRow(props: LineProps): ReactNode {
  const { line, askable } = props;
  const { width, fontScale } = useWindowDimensions();
  const room = (Math.min(width, COLUMN_WIDTH) - ROW_MARGINS) / (CHARACTER_WIDTH * fontScale);
  const valueLength = Math.max(line.value?.length ?? room, line.remark?.length ?? 0);
  const stacks = line.label.length + valueLength > room || valueLength > room * 0.7;
  return (
    <LineButton {...props} kind="row">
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
  row: { justifyContent: 'center', paddingVertical: SPACE.xs },
  // Tiles take the width of their words, so larger text gives fewer to a line and none is cut.
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    gap: 2,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  blank: { borderColor: palette.line, backgroundColor: palette.page },
}));
