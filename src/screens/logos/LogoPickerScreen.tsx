import { useCallback } from 'react';
import { Header, Missing, Screen, useGoBack } from '../../components/common';
import { LogoLibrary } from '../../components/logos/LogoLibrary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { fillLogoSlot } from '../../store/thunks/logos';
import type { Logo } from '../../types/logo';
import type { ScreenProps } from '../../types/routes';

export function LogoPickerScreen({
  navigation,
  route: { params },
}: ScreenProps<'LogoPicker'>) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const sign = useAppSelector(state => selectSign(state, params.signId));

  const pick = useCallback(
    (logo: Logo) => {
      // An import can end after the user has left, or has picked another.
      if (navigation.isFocused())
        dispatch(fillLogoSlot(params.signId, params.slot ?? 0, logo.id));
      goBack();
    },
    [dispatch, goBack, navigation, params],
  );

  if (!sign) return <Missing what="sign" />;
  return (
    <Screen>
      <Header title="Choose logo" onBack={goBack} />
      <LogoLibrary onPick={pick} />
    </Screen>
  );
}
