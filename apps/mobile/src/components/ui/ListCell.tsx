import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * A layout can be reported after its row has moved or gone, and FlashList 2.0 throws when that row's
 * old index is past the end of the list. So only the row as it is now hears of it.
 */
export function ListCell({
  onLayout,
  ref,
  style,
  children,
}: ComponentPropsWithRef<typeof View>): ReactNode {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => current.current?.(event)}>
      {children}
    </View>
  );
}
