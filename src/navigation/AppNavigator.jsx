import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../components/feedback/showToast';
import { useLaunchCleanUp } from '../hooks/useDataStore';
import { useIsRestored } from '../hooks/useRestore';
import { AgreementFormScreen } from '../screens/AgreementForm/AgreementFormScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { CaseDetailScreen } from '../screens/CaseDetail/CaseDetailScreen';
import {
  EditCaseScreen,
  NewCaseScreen,
} from '../screens/CaseForm/CaseFormScreens';
import { CaseListScreen } from '../screens/CaseList/CaseListScreen';
import { DatabaseErrorScreen } from '../screens/DatabaseError/DatabaseErrorScreen';
import { EventDetailScreen } from '../screens/EventDetail/EventDetailScreen';
import { EventFormScreen } from '../screens/EventForm/EventFormScreen';
import { EventSearchScreen } from '../screens/EventSearch/EventSearchScreen';
import { PdfPreviewScreen } from '../screens/PdfPreview/PdfPreviewScreen';
import { RestoreScreen } from '../screens/Restore/RestoreScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { useNavigationTheme, useScreenOptions } from './navigationOptions';

const { Navigator, Group, Screen } = createNativeStackNavigator();

const NO_HEADER = { headerShown: false };

export function AppNavigator({ startUpError, onRetry }) {
  const { t } = useTranslation();
  const navigationTheme = useNavigationTheme();
  const { commonOptions, formOptions } = useScreenOptions();
  const isRestored = useIsRestored();
  useLaunchCleanUp();

  function handleReady() {
    if (isRestored && !startUpError) {
      showSuccessToast(t('restore.done'));
    }
  }

  const buildTitleOptions = key => ({ title: t(key) });

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <Navigator screenOptions={commonOptions}>
        {startUpError ? (
          <Screen name="DatabaseError" options={NO_HEADER}>
            {() => (
              <DatabaseErrorScreen error={startUpError} onRetry={onRetry} />
            )}
          </Screen>
        ) : (
          <>
            <Screen
              name="CaseList"
              component={CaseListScreen}
              options={NO_HEADER}
            />
            <Screen
              name="CaseDetail"
              component={CaseDetailScreen}
              getId={({ params }) => params.caseId}
            />
            <Screen name="EventDetail" component={EventDetailScreen} />
            <Screen
              name="EventSearch"
              component={EventSearchScreen}
              options={buildTitleOptions('eventSearch.title')}
            />
            <Screen
              name="PdfPreview"
              component={PdfPreviewScreen}
              options={buildTitleOptions('pdfPreview.title')}
            />
            <Screen
              name="Settings"
              component={SettingsScreen}
              options={buildTitleOptions('settings.title')}
            />
            <Group screenOptions={formOptions}>
              <Screen
                name="NewCase"
                component={NewCaseScreen}
                options={buildTitleOptions('caseForm.newTitle')}
              />
              <Screen
                name="EditCase"
                component={EditCaseScreen}
                options={buildTitleOptions('caseActions.edit.title')}
              />
              <Screen
                name="EventForm"
                component={EventFormScreen}
                options={buildTitleOptions('caseActions.addEvent.title')}
              />
              <Screen
                name="AgreementForm"
                component={AgreementFormScreen}
                options={buildTitleOptions('caseActions.markAgreed.title')}
              />
            </Group>
          </>
        )}
        <Screen
          name="Backup"
          component={BackupScreen}
          options={buildTitleOptions('backup.title')}
        />
        <Screen
          name="Restore"
          component={RestoreScreen}
          options={buildTitleOptions('restore.title')}
        />
      </Navigator>
    </NavigationContainer>
  );
}
