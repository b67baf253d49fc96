import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** A fixed height, for content that can grow while the sheet is open. */
  tall?: boolean;
  children: ReactNode;
}

const TALL = ['75%'];

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/**
 * For a short choice or explanation; forms and long pickers are routes. The sheet exists only while
 * it is open, inside a modal. So each opening starts afresh, none is lost to a closing animation,
 * Android's back button closes it, and its content sees the screen's context.
 */
export function Sheet({ open, onClose, title, tall, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* Takes a browser's first focus, which would scroll to the sheet while it is off screen. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.root}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!tall}
          snapPoints={tall ? TALL : undefined}
          topInset={insets.top + SPACE.xl}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          backdropComponent={Backdrop}
          style={[styles.sheet, { marginHorizontal: margin }]}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            <Row>
              <Text fill role="heading" aria-level={2} voice="heading">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  root: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    borderTopStartRadius: SPACE.xl,
    borderTopEndRadius: SPACE.xl,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
}));
