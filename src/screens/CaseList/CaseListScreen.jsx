import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { QueryView } from '../../components/feedback/QueryView';
import { IconOnlyButton } from '../../components/IconOnlyButton';
import { KeyboardAvoidingScreen } from '../../components/KeyboardAvoidingScreen';
import { useHasCases } from '../../hooks/useCases';
import { contentColumn, MAX_FIXED_FONT_SCALE, spacingScale } from '../../theme';
import { CaseBrowser } from './CaseBrowser';
import { FirstLaunchView } from './FirstLaunchView';

export function CaseListScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasCasesQuery = useHasCases();
  return (
    <KeyboardAvoidingScreen style={{ paddingTop: insets.top }}>
      <View style={styles.titleBar}>
        <View style={styles.titles}>
          <AppText variant="pill" tone="orange" style={styles.appName}>
            {t('common.appName')}
          </AppText>
          <AppText
            role="heading"
            variant="display"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {t('caseList.title')}
          </AppText>
        </View>
        <IconOnlyButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <QueryView query={hasCasesQuery}>
        {hasCases => (hasCases ? <CaseBrowser /> : <FirstLaunchView />)}
      </QueryView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    ...contentColumn,
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: 10,
    paddingTop: spacingScale.md,
  },
  titles: { flex: 1 },
  appName: { letterSpacing: 1, textTransform: 'uppercase' },
});
