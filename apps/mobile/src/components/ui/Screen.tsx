import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { revealFocusedField } from '@/lib/focusedField';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/lib/keyboard';
import { goBack } from '@/lib/navigation';
import { COLUMN_WIDTH, SPACE, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { ToastSlot } from './Toast';

export interface ScreenOptions {
  /** Text becomes the screen's one title. Anything else, such as a search box, takes its place. */
  title?: ReactNode;
  /** One of the five tabs: no back button, and the tab bar keeps clear of the home bar. */
  tab?: boolean;
  /** Where back leads when a link opened this screen with nothing under it. */
  backTo?: Href;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header, outside the scroll area: filters, tabs, a search box. */
  top?: ReactNode;
  /** The action bar. It stays above the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content is a list, which scrolls by itself. */
  scroll?: boolean;
  /** The position of a child that stays at the top once it is scrolled to. */
  stickyAt?: number;
  children?: ReactNode;
}

/** A browser brings a refused field into view. This keeps its error clear of the action bar too. */
const ROOM_UNDER_FOCUS = Platform.select({ web: { scrollPaddingBottom: 120 } as ViewStyle });

/** The frame of every screen. Its content is padded, spaced, and kept clear of bars and keyboard. */
export function Screen({
  title,
  tab = false,
  backTo,
  actions,
  top,
  footer,
  scroll = true,
  stickyAt,
  children,
}: ScreenOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBar = tab ? 0 : insets.bottom;
  const sides = { paddingHorizontal: Math.max(insets.left, insets.right) };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : homeBar }]}>
      <View style={[styles.fill, sides]}>
        <View style={[styles.column, styles.head]}>
          <Row gap="xs" style={styles.header}>
            {!tab && (
              <IconButton
                icon={ChevronLeft}
                size={24}
                mirrored
                label={t('common.back')}
                onPress={() => goBack(backTo)}
                style={styles.back}
              />
            )}
            <View style={styles.fill}>
              {typeof title === 'string' ? (
                <Text role="heading" aria-level={1} voice="title" numberOfLines={2}>
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {actions}
          </Row>
          {top}
        </View>
        <View style={[styles.column, styles.fill]}>
          {scroll ? (
            <KeyboardAwareScrollView
              tabIndex={0}
              style={ROOM_UNDER_FOCUS}
              stickyHeaderIndices={stickyAt === undefined ? undefined : [stickyAt]}
              keyboardShouldPersistTaps="handled"
              bottomOffset={footerHeight + SPACE.xxl}
              contentContainerStyle={[styles.content, styles.scrolled]}
            >
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          <ToastSlot />
        </View>
      </View>
      {!!footer && (
        <KeyboardStickyView enabled={!tab} offset={{ opened: homeBar }}>
          <View
            onLayout={(event) => {
              setFooterHeight(event.nativeEvent.layout.height);
              revealFocusedField();
            }}
            style={[styles.footer, sides, { paddingBottom: homeBar }]}
          >
            <View style={[styles.column, styles.actionBar]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  head: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  header: { minHeight: 50 },
  back: { marginStart: -SPACE.md },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  scrolled: { paddingBottom: SPACE.xl },
  footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.panel },
  actionBar: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
