import { Text as PlainText, type TextProps } from 'react-native';
import { TYPE, usePalette, type ColourRole } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: ColourRole;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props) {
  const color = usePalette()[tone];
  const textAlign = centred ? 'center' : 'left';
  return (
    <PlainText style={[TYPE[variant], { color, textAlign }, style]} {...rest} />
  );
}
