import { IconButton } from './Button';
import { Field } from './Field';

interface Props {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const clear = () => props.onChangeText('');
  return (
    <Field
      label="Search"
      hideLabel
      icon="search-outline"
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton label="Clear" icon="close" onPress={clear} />
        )
      }
      {...props}
    />
  );
}
