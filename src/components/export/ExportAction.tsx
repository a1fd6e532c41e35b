import { View } from 'react-native';
import type { ExportItem } from '../../store/exportItems';
import { useAppDispatch } from '../../store/hooks';
import { exportItem } from '../../store/thunks/exportItem';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { ActionBar, Button, countOf, Message, Text } from '../common';
import type { Choices } from './useExportChoices';
import { useExportJob } from './useExportJob';

const ICONS = {
  pdf: 'document-text-outline',
  print: 'print-outline',
  png: 'image-outline',
} as const;

function Progress({ share }: { share: number }) {
  const styles = useStyles();
  const percent = Math.floor(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Exporting"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="label">Exporting… {percent}%</Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

interface Props extends Pick<Choices, 'format' | 'setup'> {
  item: ExportItem;
}

/** The main button, and the progress or failure of what it started. */
export function ExportAction({ item, format, setup }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { progress, problem, run, cancel } = useExportJob();
  const start = () =>
    run(job => dispatch(exportItem(item, format, setup, job)));
  const label =
    format === 'print'
      ? `Print ${countOf(item.signs.length, 'page')}`
      : `Save ${format.toUpperCase()}`;

  return (
    <>
      {problem && (
        <View style={styles.problem}>
          <Message text={problem} />
        </View>
      )}
      <ActionBar>
        {progress !== undefined && <Progress share={progress} />}
        {progress === undefined ? (
          <Button label={label} icon={ICONS[format]} grows onPress={start} />
        ) : (
          <Button label="Cancel" variant="secondary" onPress={cancel} />
        )}
      </ActionBar>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  problem: { paddingHorizontal: SPACE.page, paddingTop: SPACE.s },
  progress: { flex: 1, gap: SPACE.s, paddingRight: SPACE.s },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  done: { flex: 1, backgroundColor: palette.primary },
}));
