import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Handshake from 'lucide-react-native/icons/handshake';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { COLUMN_WIDTH, RADIUS, SPACE, themedStyles } from '@/theme';

const TABS = [
  { route: 'index', icon: House },
  { route: 'catalog', icon: LayoutGrid },
  { route: 'services', icon: Handshake },
  { route: 'cart', icon: ShoppingCart },
  { route: 'account', icon: UserRound },
] as const;

interface TabStripProps extends BottomTabBarProps {
  badges?: Partial<Record<(typeof TABS)[number]['route'], number>>;
}

export function TabStrip({ state, navigation, insets, badges }: TabStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, icon }) => {
          const current = state.routes[state.index]?.name === route;
          const ink = current ? 'accent' : 'faint';
          const label = t(`common.tabs.${route}`);
          const badge = badges?.[route];
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={current}
              aria-label={badge ? `${label}, ${badge}` : label}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, current && styles.current]}
            >
              <Icon icon={icon} size={22} ink={ink} />
              <Text voice="tab" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
              {/* After the label, so that the tab reads in the order of its name. */}
              {!!badge && (
                <View style={styles.badge}>
                  <Text voice="stamp" ink="onAccent" align="center" maxFontSizeMultiplier={1}>
                    {Math.min(badge, 99)}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.panel },
  tabs: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    padding: 6,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, minHeight: 52, borderRadius: RADIUS.control },
  current: { backgroundColor: palette.selected },
  badge: {
    position: 'absolute',
    top: 1,
    start: '50%',
    marginStart: 3,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
