import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { LinkButton } from '../../components/LinkButton';
import { spacingScale } from '../../theme';
import { MarkIllustration } from './MarkIllustration';

export function FirstLaunchView() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + spacingScale.md;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.introduction}>
        <MarkIllustration />
        <AppText role="heading" variant="title" isCentered>
          {t('caseList.firstLaunch.title')}
        </AppText>
        <AppText color="textBody" isCentered>
          {t('caseList.firstLaunch.message')}
        </AppText>
        <AppButton
          icon="plus"
          label={t('caseForm.newTitle')}
          onPress={() => navigation.navigate('NewCase')}
          style={styles.button}
        />
        <LinkButton
          label={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
      <IconLabel icon="shield-check-outline">
        {t('caseList.firstLaunch.privacy')}
      </IconLabel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    paddingHorizontal: spacingScale.xxl,
  },
  introduction: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacingScale.sm,
    justifyContent: 'center',
    maxWidth: 340,
    paddingBottom: spacingScale.xxl,
    width: '100%',
  },
  button: { marginTop: spacingScale.md, paddingHorizontal: spacingScale.xxl },
});
