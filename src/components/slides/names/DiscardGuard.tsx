import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../common';

/** Asks before the screen is left with typed names on it. */
export function DiscardGuard({ hasNames }: { hasNames: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasNames, ({ data }) => setLeaving(data.action));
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
