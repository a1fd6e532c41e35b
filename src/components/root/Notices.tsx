import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { SAVE_FAILED } from '../../services/library/Library';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recordsEdited } from '../../store/records';
import {
  noticeDismissed,
  selectNotice,
  type Notice,
} from '../../store/slices/noticeSlice';
import { selectStorage } from '../../store/slices/storageSlice';
import { SPACE } from '../../theme';
import { Button, IconButton, Message, useKeyboardOverlap } from '../common';

const ACTION_BAR_CLEARANCE = 72;
const TAB_BAR_CLEARANCE = 72;
const BRIEF_MS = 3500;
const LONG_MS = 9000;

function PassingNotice({ notice }: { notice: Notice }) {
  const dispatch = useAppDispatch();
  const { text, isProblem, undo } = notice;
  const dismiss = () => dispatch(noticeDismissed());

  useEffect(() => {
    const delay = notice.isProblem || notice.undo ? LONG_MS : BRIEF_MS;
    const timer = setTimeout(() => dispatch(noticeDismissed()), delay);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  return (
    <Message text={text} tone={isProblem ? 'danger' : 'primary'}>
      {undo && (
        <Button
          label="Undo"
          variant="tinted"
          onPress={() => {
            dispatch(recordsEdited(undo));
            dismiss();
          }}
        />
      )}
      <IconButton label="Dismiss" icon="close" onPress={dismiss} />
    </Message>
  );
}

export function Notices() {
  const notice = useAppSelector(selectNotice);
  const { isSaveFailing } = useAppSelector(selectStorage);
  const tabBarOffset = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  const keyboardOffset = useKeyboardOverlap(useSafeAreaFrame().height);
  const bottom = Math.max(tabBarOffset, keyboardOffset) + ACTION_BAR_CLEARANCE;
  return (
    <View style={[styles.notices, { bottom }]}>
      {isSaveFailing && (
        <View style={styles.untouchable}>
          <Message text={SAVE_FAILED} />
        </View>
      )}
      {notice && <PassingNotice notice={notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: 'absolute',
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.page,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
});
