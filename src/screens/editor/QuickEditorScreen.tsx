import { useCallback, useEffect } from 'react';
import {
  Header,
  Missing,
  PreviewLayout,
  Screen,
  useGoBack,
  useSelectorWhileFocused,
} from '../../components/common';
import {
  EditorActionBar,
  ExportButton,
} from '../../components/editor/EditorActions';
import { SignForm } from '../../components/editor/SignForm';
import { SignPreview } from '../../components/sign';
import { useAppDispatch } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { closeSign, editSign } from '../../store/thunks/signs';
import { saveNow } from '../../store/thunks/storage';
import type { ScreenProps } from '../../types/routes';
import type { SignChanges } from '../../types/sign';

export function QuickEditorScreen({
  navigation,
  route,
}: ScreenProps<'QuickEditor'>) {
  const { signId } = route.params;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const sign = useSelectorWhileFocused(state => selectSign(state, signId));
  const change = useCallback(
    (changes: SignChanges) => dispatch(editSign(signId, changes)),
    [dispatch, signId],
  );
  const display = useCallback(
    () => navigation.navigate('Display', { signId }),
    [navigation, signId],
  );

  useEffect(() => {
    const stop = navigation.addListener('blur', () => dispatch(saveNow()));
    return () => {
      stop();
      void dispatch(closeSign(signId));
    };
  }, [dispatch, navigation, signId]);

  if (!sign) return <Missing what="sign" />;

  return (
    <Screen>
      <Header title={sign.title} onBack={goBack}>
        <ExportButton signId={signId} />
      </Header>
      <PreviewLayout preview={<SignPreview sign={sign} placeholder />}>
        <SignForm sign={sign} onChange={change} onSubmit={display} />
        <EditorActionBar signId={signId} />
      </PreviewLayout>
    </Screen>
  );
}
