import HeartOff from 'lucide-react-native/icons/heart-off';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Row } from '@/components/ui';
import { ignoreDragClick } from '@/lib/dragClick';
import { RADIUS, SPACE, themedStyles } from '@/theme';

const SLOP = 14;
const FAR_ENOUGH = 110;

interface SwipeAwayProps {
  /** Rows are recycled, and come back to rest when this changes. */
  item: object;
  onSwiped: () => void;
  children: ReactNode;
}

/** A card that a swipe to either side removes, so it works alike in both reading directions. */
export function SwipeAway({ item, onSwiped, children }: SwipeAwayProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const reveal = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.abs(offset.get()) / 40) }));

  useEffect(() => offset.set(0), [item, offset]);

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      scheduleOnRN(ignoreDragClick);
      if (completed && Math.abs(translationX) > FAR_ENOUGH) scheduleOnRN(onSwiped);
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.behind, reveal]}>
          <Row spread>
            <Icon icon={HeartOff} size={24} ink="danger" />
            <Icon icon={HeartOff} size={24} ink="danger" />
          </Row>
        </Animated.View>
        <Animated.View style={slide}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  behind: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: palette.tones.danger.fill,
  },
}));
