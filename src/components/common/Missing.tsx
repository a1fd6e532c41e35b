import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { useGoBack } from './useGoBack';

/** For a screen whose item was deleted, or whose address is wrong. */
export function Missing({ what }: { what: string }) {
  const goBack = useGoBack();
  return (
    <Screen>
      <EmptyState
        icon="help-outline"
        title={`This ${what} isn't here`}
        message="It may have been deleted."
      >
        <Button label="Back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
