import { BannerView } from '../../components/banner/BannerView';
import { useBeatTaps } from '../../components/banner/useBeatTaps';
import {
  FLASH_WARNING,
  useFlashWarning,
} from '../../components/banner/useFlashWarning';
import {
  Button,
  EmptyState,
  Missing,
  Screen,
  useGoBack,
} from '../../components/common';
import { Stage } from '../../components/display/Stage';
import { useIsInFront } from '../../components/display/useIsInFront';
import { useAppSelector } from '../../store/hooks';
import { selectBanner } from '../../store/slices/bannerPresetsSlice';

export function BannerPlayScreen() {
  const banner = useAppSelector(selectBanner);
  const tap = useBeatTaps();
  const warning = useFlashWarning();
  const isInFront = useIsInFront();
  const goBack = useGoBack('Banner');

  if (banner.text.trim() === '') return <Missing what="banner" />;
  if (warning.isDueFor(banner)) {
    return (
      <Screen>
        <EmptyState icon="warning-outline" isProblem {...FLASH_WARNING}>
          <Button label="I understand" onPress={warning.acknowledge} />
          <Button label="Cancel" variant="secondary" onPress={goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Stage
      // A waved phone would keep turning its screen.
      orientation={banner.mode === 'hologram' ? 'portrait' : 'auto'}
      onExit={goBack}
      onTap={banner.mode === 'beat' ? tap : undefined}
    >
      {frame => isInFront && <BannerView banner={banner} frame={frame} />}
    </Stage>
  );
}
