import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabRoutes } from '../../types/routes';

/**
 * Leaves the screen, once, however often it is called. A screen that belongs
 * to a tab names it, since after a reload the gallery is the one behind.
 */
export function useGoBack(tab?: keyof TabRoutes): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (tab) navigation.navigate('Tabs', { screen: tab }, { pop: true });
    else navigation.goBack();
  }, [navigation, tab]);
}
