import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { palette } from '@/frontend/theme';

/** What every scrolling body shares: taps while typing, keyboard scrolling and pull to refresh. */
export function useScrollBody(
  onRefresh?: () => Promise<unknown>,
): Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'tabIndex' | 'refreshControl'> {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };

  if (Platform.OS === 'web') return { tabIndex: 0, keyboardShouldPersistTaps: 'handled' };
  return {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={palette.brand}
        colors={[palette.brand]}
      />
    ),
  };
}
