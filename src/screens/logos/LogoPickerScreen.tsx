import { useCallback } from 'react';
import { Header, Missing, Screen, useGoBack } from '../../components/common';
import { LogoLibrary } from '../../components/logos/LogoLibrary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { setLayerLogo } from '../../store/thunks/layers';
import { fillLogoSlot } from '../../store/thunks/logos';
import { problemShown } from '../../store/thunks/notices';
import type { Logo } from '../../types/logo';
import type { ScreenProps } from '../../types/routes';

export function LogoPickerScreen({
  navigation,
  route,
}: ScreenProps<'LogoPicker'>) {
  const { signId, slot, layerId } = route.params;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const sign = useAppSelector(state => selectSign(state, signId));

  const pick = useCallback(
    (logo: Logo) => {
      // An import can end after the user has left, or has picked another.
      if (!navigation.isFocused()) return;
      if (layerId) {
        dispatch(setLayerLogo(signId, layerId, logo.id)).catch(error =>
          dispatch(problemShown(error, "The logo couldn't be added.")),
        );
      } else {
        dispatch(fillLogoSlot(signId, slot ? 1 : 0, logo.id));
      }
      goBack();
    },
    [dispatch, goBack, navigation, signId, slot, layerId],
  );

  if (!sign) return <Missing what="sign" />;
  return (
    <Screen>
      <Header title="Choose logo" onBack={goBack} />
      <LogoLibrary onPick={pick} />
    </Screen>
  );
}
