import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, usePalette, type ColourRole } from '../../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColourRole;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'text',
}: Props) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[tone]} aria-hidden />;
});

interface TileProps {
  name: IconName;
  size?: number;
  tone?: 'primary' | 'danger' | 'warning';
}

export function IconTile({ name, size = 36, tone = 'primary' }: TileProps) {
  const palette = usePalette();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.max(RADIUS.control, size * 0.3),
        backgroundColor: palette[`${tone}Tint`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
