import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createQueryClient } from './src/hooks/createQueryClient';
import { DataStoreContext, useDataStoreQuery } from './src/hooks/useDataStore';
import { FormatterContext } from './src/hooks/useFormatter';
import { PlatformContext, usePlatform } from './src/hooks/usePlatform';
import { RestoreContext } from './src/hooks/useRestore';
import { useSettings } from './src/hooks/useSettings';
import { getI18n, resolveLanguage } from './src/i18n';
import { createFormatter } from './src/i18n/formatter';
import { AppShell } from './src/navigation/AppShell';
import { AppThemeProvider } from './src/theme/AppThemeProvider';

export function App({ platform }) {
  const [restoreCount, setRestoreCount] = useState(0);
  const restoreState = useMemo(
    () => ({
      isRestored: restoreCount > 0,
      reopenData: () => setRestoreCount(restoreCount + 1),
    }),
    [restoreCount],
  );
  return (
    <PlatformContext value={platform}>
      <RestoreContext value={restoreState}>
        {/* A restore remounts the tree, so nothing of the old data remains. */}
        <QueryScope key={restoreCount}>
          <DataRoot />
        </QueryScope>
      </RestoreContext>
    </PlatformContext>
  );
}

function QueryScope({ children }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

function DataRoot() {
  const dataStoreQuery = useDataStoreQuery();
  return (
    <DataStoreContext value={dataStoreQuery.data ?? null}>
      <PreferencesProvider>
        <AppShell dataStoreQuery={dataStoreQuery} />
      </PreferencesProvider>
    </DataStoreContext>
  );
}

function PreferencesProvider({ children }) {
  const { clock, getDeviceLocale } = usePlatform();
  const settings = useSettings();
  const language = resolveLanguage(settings.language, getDeviceLocale());
  const formatter = useMemo(
    () => createFormatter(language, clock),
    [clock, language],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormatterContext value={formatter}>
        <AppThemeProvider appearance={settings.appearance}>
          {children}
        </AppThemeProvider>
      </FormatterContext>
    </I18nextProvider>
  );
}
