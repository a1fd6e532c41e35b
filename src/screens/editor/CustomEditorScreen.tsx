import { Canvas } from '../../components/canvas/Canvas';
import { LayerPanel } from '../../components/canvas/LayerPanel';
import { StepButton } from '../../components/canvas/StepButton';
import { useLayerEditor } from '../../components/canvas/useLayerEditor';
import { useLayerKeys } from '../../components/canvas/useLayerKeys';
import {
  Header,
  Missing,
  PreviewLayout,
  Screen,
  useGoBack,
} from '../../components/common';
import { useLayers } from '../../components/sign';
import { useAppSelector } from '../../store/hooks';
import { selectSign } from '../../store/slices/signsSlice';
import type { ScreenProps } from '../../types/routes';
import type { Sign } from '../../types/sign';

function CustomEditor({ sign }: { sign: Sign }) {
  // A template has no layers until its fonts are loaded.
  const layers = useLayers(sign);
  const editor = useLayerEditor(sign, layers ?? []);
  useLayerKeys(editor);
  return (
    <Screen>
      <Header title="Custom editor" onBack={useGoBack()}>
        <StepButton direction="undo" onStep={editor.step} />
        <StepButton direction="redo" onStep={editor.step} />
      </Header>
      <PreviewLayout
        preview={<Canvas editor={editor} />}
        share={sign.orientation === 'portrait' ? 0.5 : 0.3}
      >
        {layers && <LayerPanel editor={editor} />}
      </PreviewLayout>
    </Screen>
  );
}

export function CustomEditorScreen({ route }: ScreenProps<'CustomEditor'>) {
  const sign = useAppSelector(state => selectSign(state, route.params.signId));
  return sign ? (
    <CustomEditor key={sign.id} sign={sign} />
  ) : (
    <Missing what="sign" />
  );
}
