import { type ReactNode, useState } from 'react';
import { RefreshControl as NativeRefreshControl, type ViewProps } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

// On Android a ScrollView clones this element and passes itself as children.
interface RefreshControlProps extends Pick<ViewProps, 'children' | 'style'> {
  onRefresh: () => Promise<unknown>;
}

/** Pull to refresh; the indicator spins until onRefresh settles. */
export function RefreshControl({ onRefresh, ...viewProps }: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <NativeRefreshControl
      {...viewProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.text]}
      progressBackgroundColor={colors.raisedSurface}
      tintColor={colors.tertiaryText}
    />
  );
}
