import { pictureWidthFor } from '@tajhiz/contract';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SERVER_URL } from '@/lib/serverAddress';
import { useOnline } from '@/lib/useOnline';
import { RADIUS, themedStyles, usePalette } from '@/theme';

interface PictureProps {
  imageKey: string | null | undefined;
  /** The side of the square, in points. `style` may reshape it; this still picks the file. */
  size: number;
  /** The size at which a list has already shown it. That file stands in until this one loads. */
  previewSize?: number;
  /** Leave it out where the name beside the picture says it all. */
  label?: string;
  /** `cover` for photographs of places. */
  fit?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
}

function mediaUrl(imageKey: string, points: number): string {
  const width = pictureWidthFor(points * Math.min(PixelRatio.get(), 2));
  return `${SERVER_URL}/media/${encodeURIComponent(imageKey)}?w=${width}`;
}

export function Picture({
  imageKey,
  size,
  previewSize,
  label,
  fit = 'contain',
  style,
}: PictureProps): ReactNode {
  const styles = useStyles();
  const { onWell } = usePalette();
  const online = useOnline();
  const [failures, setFailures] = useState<string[]>([]);
  // A recycled row, or the network's return, is a new attempt.
  const attemptAt = (url: string): string => `${url} ${online}`;
  const [uri, preview] = [size, previewSize]
    .flatMap((points) => (imageKey && points ? mediaUrl(imageKey, points) : []))
    .filter((url) => !failures.includes(attemptAt(url)));
  return (
    <View style={[styles.well, { width: size, height: size }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          placeholder={preview}
          placeholderContentFit={fit}
          recyclingKey={uri}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          cachePolicy="memory-disk"
          onError={() => setFailures([...failures.slice(-1), attemptAt(uri)])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View aria-hidden testID="picture-placeholder">
          <ImageIcon size={Math.min(size / 3, 48)} color={onWell} strokeWidth={1.4} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: palette.well,
  },
}));
