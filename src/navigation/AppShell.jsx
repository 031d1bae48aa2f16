import { View } from 'react-native';
import { LoadingView } from '../components/feedback/LoadingView';
import { RootErrorBoundary } from '../components/feedback/RootErrorBoundary';
import { ToastHost } from '../components/feedback/ToastHost';
import { SheetHost } from '../components/sheets/SheetHost';
import { useSettingsQuery } from '../hooks/useSettings';
import { createThemedStyles } from '../theme';
import { AppNavigator } from './AppNavigator';

/** The hosts of errors, sheets and toasts, and the navigator once data is open. */
export function AppShell({ dataStoreQuery }) {
  const styles = useStyles();
  const settingsQuery = useSettingsQuery();
  const startUpQuery = dataStoreQuery.isSuccess
    ? settingsQuery
    : dataStoreQuery;
  return (
    <View style={styles.root}>
      <RootErrorBoundary>
        <SheetHost>
          {startUpQuery.isPending ? (
            <LoadingView />
          ) : (
            <AppNavigator
              startUpError={startUpQuery.error}
              onRetry={startUpQuery.refetch}
            />
          )}
        </SheetHost>
      </RootErrorBoundary>
      <ToastHost />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  root: { backgroundColor: theme.background, flex: 1 },
}));
