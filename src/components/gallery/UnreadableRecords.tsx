import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectStorage } from '../../store/slices/storageSlice';
import { SPACE } from '../../theme';
import { countOf, IconButton, Message } from '../common';

export function UnreadableRecords() {
  const { unreadableCount } = useAppSelector(selectStorage);
  const [isDismissed, setIsDismissed] = useState(false);
  if (unreadableCount === 0 || isDismissed) return null;
  return (
    <View style={styles.place}>
      <Message
        tone="warning"
        text={`${countOf(unreadableCount, 'saved item')} couldn't be read. Nothing was deleted.`}
      >
        <IconButton
          label="Dismiss"
          icon="close"
          onPress={() => setIsDismissed(true)}
        />
      </Message>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: SPACE.page, paddingBottom: SPACE.s },
});
