import { StyleSheet, View } from 'react-native';
import type { BannerPreset } from '../../types/banner';
import { Card, useMeasuredSize } from '../common';
import { useIsInFront } from '../display/useIsInFront';
import { BannerView } from './BannerView';
import { useFlashWarning } from './useFlashWarning';

export const BANNER_PLACEHOLDER = 'Your message';

const CALM = { mode: 'normal', background: 'none' } as const;

export function BannerPreview({ banner }: { banner: BannerPreset }) {
  const [size, onLayout] = useMeasuredSize();
  const isInFront = useIsInFront();
  const warning = useFlashWarning();
  const shown = {
    ...banner,
    ...(warning.isDueFor(banner) && CALM),
    text: banner.text.trim() || BANNER_PLACEHOLDER,
  };
  return (
    <View style={styles.room}>
      <Card style={styles.card}>
        <View style={styles.room} onLayout={onLayout}>
          {size && isInFront && <BannerView banner={shown} frame={size} />}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center' },
  card: { flex: 1, maxHeight: 360 },
});
