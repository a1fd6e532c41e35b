import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectBannerPresets } from '../../store/slices/bannerPresetsSlice';
import { deletePreset } from '../../store/thunks/banner';
import { SPACE } from '../../theme';
import type { BannerPreset } from '../../types/banner';
import { Card, IconButton, Sheet, Text, Touchable } from '../common';
import { OPTIONS } from './options';

interface Props {
  onApply(preset: BannerPreset): void;
  onClose(): void;
}

function summaryOf(preset: BannerPreset): string {
  const chosen: string[] = [preset.direction, preset.mode, preset.background];
  const labels = Object.values(OPTIONS)
    .flat()
    .filter(({ value }) => chosen.includes(value) && value !== 'none')
    .map(option => option.label);
  return [...labels, `Speed ${preset.speed}`].join(' · ');
}

export function PresetsSheet({ onApply, onClose }: Props) {
  const dispatch = useAppDispatch();
  const presets = useAppSelector(selectBannerPresets);
  return (
    <Sheet title="Presets" onClose={onClose}>
      {close =>
        presets.length === 0 ? (
          <Text tone="muted">
            No presets yet. Set up a banner, then choose Save preset.
          </Text>
        ) : (
          presets.map(preset => (
            <Card key={preset.id} style={styles.preset}>
              <Touchable
                aria-label={preset.text}
                accessibilityHint={summaryOf(preset)}
                style={styles.words}
                onPress={() => close(() => onApply(preset))}
              >
                <Text variant="strong" numberOfLines={1}>
                  {preset.text}
                </Text>
                <Text variant="caption" tone="muted">
                  {summaryOf(preset)}
                </Text>
              </Touchable>
              <IconButton
                label={`Delete ${preset.text}`}
                icon="trash-outline"
                onPress={() => close(() => dispatch(deletePreset(preset)))}
              />
            </Card>
          ))
        )
      }
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preset: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
  },
  words: { flex: 1, gap: 2, padding: SPACE.m },
});
