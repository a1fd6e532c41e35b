import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { FileStore } from '../../services/files';
import { useServices } from '../common';

// A logo that has been shown once is there on the first frame the next time.
const knownAddresses = new WeakMap<FileStore, Map<string, string>>();

function useAddress(path: string, onError?: () => void) {
  const { files } = useServices();
  const [, setLastFound] = useState<string>();
  const address = knownAddresses.get(files)?.get(path);
  const fail = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (address) return;
    files.uri(path).then(
      found => {
        const known = knownAddresses.get(files) ?? new Map<string, string>();
        knownAddresses.set(files, known.set(path, found));
        setLastFound(found);
      },
      () => fail(),
    );
  }, [files, path, address]);

  return address;
}

interface Props {
  /** The PNG, relative to the documents folder. */
  path: string;
  style: ImageProps['style'];
  onLoad?(): void;
  onError?(): void;
}

/** A stored logo, whole and unstretched. Whatever holds it gives it a name. */
export function LogoImage({ path, style, onLoad, onError }: Props) {
  const uri = useAddress(path, onError);
  if (!uri) return <View style={style} />;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={uri}
      contentFit="contain"
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      style={style}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
