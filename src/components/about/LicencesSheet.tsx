import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { Icon, Row, Sheet, Text } from '../common';

export interface Licence {
  name: string;
  text: string;
}

function FoldedLicence({ name, text }: Licence) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row label={name} onPress={() => setOpen(!isOpen)}>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Row>
      {isOpen && (
        <Text variant="caption" tone="muted" selectable style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

interface Props {
  licences: Licence[];
  onClose(): void;
}

export function LicencesSheet({ licences, onClose }: Props) {
  return (
    <Sheet tall title="Licences" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.list}>
        {licences.map((licence, index) => (
          <FoldedLicence key={index} {...licence} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.xs },
  text: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
});
