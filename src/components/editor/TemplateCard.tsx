import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { newSign } from '../../sign/newSign';
import { SPACE, useLayout } from '../../theme';
import type { TemplateId } from '../../types/sign';
import { Card, Text, Touchable, useMeasuredSize } from '../common';
import { SignThumbnail } from '../sign';

interface Props {
  id: TemplateId;
  label: string;
  onPick(id: TemplateId): void;
}

export function TemplateCard({ id, label, onPick }: Props) {
  const [size, onLayout] = useMeasuredSize();
  const sign = useMemo(
    () => newSign(id, '', { templateId: id, nameText: 'Guest name' }),
    [id],
  );
  const flexBasis = useLayout().isShort ? '20%' : '40%';
  return (
    <Touchable
      aria-label={label}
      style={{ flexBasis, flexGrow: 1 }}
      onPress={() => onPick(id)}
    >
      <Card>
        <View aria-hidden style={styles.preview} onLayout={onLayout}>
          {size && <SignThumbnail sign={sign} placeholder {...size} />}
        </View>
        <Text variant="strong" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 3 / 2, overflow: 'hidden' },
  label: { padding: SPACE.m },
});
