import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ActionBar, Button, IconButton, ToolButton } from '../common';
import { EffectPicker } from '../effects/EffectPicker';

// Both components take only `signId`, so a keystroke doesn't re-render them.
interface Props {
  signId: string;
}

export const ExportButton = memo(function ExportButton({ signId }: Props) {
  const { navigate } = useNavigation();
  return (
    <IconButton
      label="Export"
      icon="share-outline"
      onPress={() => navigate('Export', { kind: 'sign', id: signId })}
    />
  );
});

export const EditorActionBar = memo(function EditorActionBar({
  signId,
}: Props) {
  const { navigate } = useNavigation();
  return (
    <ActionBar>
      <ToolButton
        label="Custom editor"
        icon="color-wand-outline"
        onPress={() => navigate('CustomEditor', { signId })}
      />
      <EffectPicker signId={signId} />
      <Button
        label="Display"
        icon="expand"
        grows
        onPress={() => navigate('Display', { signId })}
      />
    </ActionBar>
  );
});
