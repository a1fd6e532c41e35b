import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  ChoiceField,
  ColourFields,
  ModeHelp,
  SpeedAndSize,
  TextField,
} from '../../components/banner/BannerFields';
import { BannerPreview } from '../../components/banner/BannerPreview';
import { PresetsSheet } from '../../components/banner/PresetsSheet';
import { useBeatTaps } from '../../components/banner/useBeatTaps';
import {
  FLASH_WARNING,
  useFlashWarning,
} from '../../components/banner/useFlashWarning';
import {
  ActionBar,
  Button,
  Chip,
  ConfirmSheet,
  Form,
  Header,
  PreviewLayout,
  Screen,
} from '../../components/common';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectBanner,
  selectIsBannerSaved,
} from '../../store/slices/bannerPresetsSlice';
import { changeBanner, savePreset } from '../../store/thunks/banner';
import type { BannerChanges } from '../../types/banner';

export function BannerScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const banner = useAppSelector(selectBanner);
  const isSaved = useAppSelector(selectIsBannerSaved);
  const tap = useBeatTaps();
  const warning = useFlashWarning();
  const [heldBack, setHeldBack] = useState<BannerChanges>();
  const [isChoosing, setIsChoosing] = useState(false);
  const isBlank = banner.text.trim() === '';

  function onChange(changes: BannerChanges) {
    const startsFlashing =
      warning.isDueFor({ ...banner, ...changes }) && !warning.isDueFor(banner);
    if (startsFlashing) setHeldBack(changes);
    else dispatch(changeBanner(changes));
  }
  const form = { banner, onChange };

  return (
    <Screen inTabs>
      <Header title="Banner">
        <Chip
          label="Presets"
          icon="bookmarks-outline"
          onPress={() => setIsChoosing(true)}
        />
      </Header>
      <PreviewLayout share={0.22} preview={<BannerPreview banner={banner} />}>
        <Form>
          <TextField {...form} />
          <ChoiceField name="direction" label="Direction" {...form} />
          <SpeedAndSize {...form} />
          <ChoiceField name="mode" label="Mode" {...form} />
          <ModeHelp banner={banner} onTap={tap} />
          {banner.mode !== 'hologram' && (
            <ChoiceField name="background" label="Background" {...form} />
          )}
          <ColourFields {...form} />
        </Form>
        <ActionBar>
          <Button
            label={isSaved ? 'Preset saved' : 'Save preset'}
            variant="secondary"
            disabled={isBlank || isSaved}
            onPress={() => dispatch(savePreset(banner))}
          />
          <Button
            label="Start"
            icon="play"
            disabled={isBlank}
            grows
            onPress={() => navigation.navigate('BannerPlay')}
          />
        </ActionBar>
      </PreviewLayout>
      {isChoosing && (
        <PresetsSheet onApply={onChange} onClose={() => setIsChoosing(false)} />
      )}
      {heldBack && (
        <ConfirmSheet
          {...FLASH_WARNING}
          confirmLabel="I understand"
          onConfirm={() => {
            warning.acknowledge();
            dispatch(changeBanner(heldBack));
          }}
          onClose={() => setHeldBack(undefined)}
        />
      )}
    </Screen>
  );
}
