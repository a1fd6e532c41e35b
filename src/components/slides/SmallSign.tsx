import { StyleSheet } from 'react-native';
import type { Sign } from '../../types/sign';
import { Card } from '../common';
import { SignThumbnail } from '../sign';

/** A sign at the size that sits in a row. */
export function SmallSign({ sign }: { sign: Sign }) {
  return (
    <Card style={styles.frame}>
      <SignThumbnail placeholder sign={sign} width={88} height={48} />
    </Card>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: 6 } });
