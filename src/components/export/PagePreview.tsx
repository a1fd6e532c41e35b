import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { contain, inset } from '../../sign/boxes';
import { useAppDispatch } from '../../store/hooks';
import { previewPage } from '../../store/thunks/exportItem';
import { themedStyles } from '../../theme';
import type { Page, PageSetup } from '../../types/export';
import { messageFor } from '../../types/refusal';
import type { Sign } from '../../types/sign';
import { Busy, Button, Message, useMeasuredSize } from '../common';
import { SceneView } from '../sign';

const BORDER = 1;

interface Props {
  sign: Sign;
  /** Without one, the preview is of the PNG picture. */
  setup?: PageSetup;
}

/** The last page stays until the next is ready, so a choice never blanks it. */
function usePage({ sign, setup }: Props) {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState<{ page?: Page; problem?: string }>({});
  const [tries, setTries] = useState(1);
  useEffect(() => {
    let isWanted = true;
    void dispatch(previewPage(sign, setup))
      .then(page => ({ page }))
      .catch(error => ({
        problem: messageFor(error, "The preview didn't load."),
      }))
      .then(result => isWanted && setShown(result));
    return () => {
      isWanted = false;
    };
  }, [dispatch, sign, setup, tries]);
  return { ...shown, retry: () => setTries(tries + 1) };
}

export function PagePreview(props: Props) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  const { page, problem, retry } = usePage(props);
  const room = size && inset({ x: 0, y: 0, ...size }, BORDER);
  const face = page && (
    <SceneView
      scene={page.scene}
      width={room ? Math.floor(contain(page, room).width) : 0}
    />
  );
  return (
    <View style={styles.room} onLayout={onLayout}>
      {problem && (
        <Message text={problem}>
          <Button label="Try again" variant="plain" onPress={retry} />
        </Message>
      )}
      {!page && !problem && <Busy label="Drawing the preview…" />}
      {page && (
        <View style={styles.paper}>
          {page.isTent && (
            <View aria-hidden style={styles.farFace}>
              {face}
            </View>
          )}
          {face}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  room: { flex: 1, justifyContent: 'center' },
  paper: {
    alignSelf: 'center',
    borderWidth: BORDER,
    borderColor: palette.outline,
  },
  farFace: { transform: [{ rotate: '180deg' }] },
}));
