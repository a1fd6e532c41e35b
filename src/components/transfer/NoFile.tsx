import { Button, EmptyState, Header, Screen, useGoBack } from '../common';
import { useOpenFile } from './useOpenFile';

interface Props {
  heading: string;
  title: string;
  message?: string;
  isProblem?: boolean;
}

/** Stands in for a file that was refused, or that a reload has let go. */
export function NoFile({ heading, ...state }: Props) {
  const icon = state.isProblem ? 'alert-circle-outline' : 'document-outline';
  return (
    <Screen>
      <Header title={heading} onBack={useGoBack()} />
      <EmptyState icon={icon} {...state}>
        <Button label="Open file" onPress={useOpenFile()} />
      </EmptyState>
    </Screen>
  );
}
