import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  Button,
  Form,
  Header,
  IconButton,
  Missing,
  PreviewLayout,
  Screen,
  useGoBack,
  useSelectorWhileFocused,
} from '../../components/common';
import { GuestFields } from '../../components/editor/GuestFields';
import { StyleFields } from '../../components/editor/StyleFields';
import { EffectPicker } from '../../components/effects/EffectPicker';
import { LogoSlots } from '../../components/logos/LogoSlots';
import { SignPreview } from '../../components/sign';
import { textColourOf } from '../../sign/looks';
import { drawsName } from '../../sign/newSign';
import { useAppDispatch } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import { closeSign, editSign } from '../../store/thunks/signs';
import { saveNow } from '../../store/thunks/storage';
import { SPACE } from '../../theme';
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

  useEffect(() => {
    const stop = navigation.addListener('blur', () => dispatch(saveNow()));
    return () => {
      stop();
      void dispatch(closeSign(signId));
    };
  }, [dispatch, navigation, signId]);

  if (!sign) return <Missing what="sign" />;
  const display = () => navigation.navigate('Display', { signId });

  return (
    <Screen>
      <Header title={sign.title} onBack={goBack}>
        <IconButton
          label="Export"
          icon="share-outline"
          onPress={() =>
            navigation.navigate('Export', { kind: 'sign', id: signId })
          }
        />
      </Header>
      <PreviewLayout preview={<SignPreview sign={sign} placeholder />}>
        <Form>
          {drawsName(sign) && (
            <GuestFields sign={sign} onChange={change} onSubmit={display} />
          )}
          <LogoSlots sign={sign} />
          <StyleFields
            background={sign.background}
            textColour={textColourOf(sign)}
            fontFamily={sign.fontFamily}
            orientation={sign.orientation}
            onChange={change}
          />
          <View style={styles.more}>
            <View style={styles.grow}>
              <Button
                label="Custom editor"
                icon="color-wand-outline"
                variant="secondary"
                onPress={() => navigation.navigate('CustomEditor', { signId })}
              />
            </View>
            <View style={styles.grow}>
              <EffectPicker sign={sign} />
            </View>
          </View>
        </Form>
        <ActionBar>
          <Button
            label="Display"
            icon="expand"
            style={styles.grow}
            onPress={display}
          />
        </ActionBar>
      </PreviewLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  more: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  grow: { flexGrow: 1 },
});
