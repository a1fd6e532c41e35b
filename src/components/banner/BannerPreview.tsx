import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BannerPreset } from '../../types/banner';
import { Card, useMeasuredSize } from '../common';
import { useIsInFront } from '../display/useIsInFront';
import { BannerView } from './BannerView';
import { useFlashWarning } from './useFlashWarning';

export const BANNER_PLACEHOLDER = 'Your message';

const CALM = { mode: 'normal', background: 'none' } as const;

export function BannerPreview({ banner }: { banner: BannerPreset }) {
  const [room, onLayout] = useMeasuredSize();
  const isInFront = useIsInFront();
  const warning = useFlashWarning();
  const shown = {
    ...banner,
    ...(warning.isDueFor(banner) && CALM),
    text: banner.text.trim() || BANNER_PLACEHOLDER,
  };
  const frame = useMemo(
    () => room && { ...room, height: Math.min(room.height, room.width / 2) },
    [room],
  );
  return (
    <View style={styles.room} onLayout={onLayout}>
      {frame && (
        <Card style={frame}>
          {isInFront && <BannerView banner={shown} frame={frame} />}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center' },
});
