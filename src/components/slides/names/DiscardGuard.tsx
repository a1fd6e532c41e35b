import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmSheet, useServices } from '../../common';

/** While `hasNames`, asks for confirmation before navigating away or unloading. */
export function DiscardGuard({ hasNames }: { hasNames: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasNames, ({ data }) => setLeaving(data.action));
  const { windows } = useServices();
  useEffect(
    () => (hasNames ? windows?.confirmUnload() : undefined),
    [windows, hasNames],
  );
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title="Discard these names?"
      message="They haven't been added to the deck."
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
