import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SPACE, themedStyles, TOUCH_SIZE } from '@/theme';
import { IconButton } from './Button';

/** Unfolded, it shows half a line more than this, so that the rest is seen to scroll. */
const MOST_LINES = 4;

/** One line of chips that scrolls sideways. Where some are out of sight, a button unfolds them all. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [needed, setNeeded] = useState(0);
  const [unfolded, setUnfolded] = useState(false);
  const overflows = needed - SPACE.lg > room;
  return (
    <View
      // A covered screen is measured at zero.
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || Infinity)}
      style={styles.row}
    >
      <ScrollView
        key={String(unfolded)}
        horizontal={!unfolded}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={unfolded ? undefined : setNeeded}
        style={styles.scroller}
        contentContainerStyle={[styles.chips, unfolded && styles.wrapped]}
      >
        {children}
      </ScrollView>
      {(overflows || unfolded) && (
        <IconButton
          icon={unfolded ? ChevronUp : ChevronDown}
          size={20}
          label={t('common.showAll')}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={[styles.unfold, !unfolded && styles.edge]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: -SPACE.lg },
  scroller: { flex: 1, maxHeight: (MOST_LINES + 0.5) * (TOUCH_SIZE + SPACE.sm) },
  chips: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  wrapped: { flexWrap: 'wrap', paddingEnd: SPACE.xs },
  unfold: { width: TOUCH_SIZE + SPACE.xs },
  edge: { borderStartWidth: 1, borderColor: palette.line },
}));
