import { DefaultTheme, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconOnlyButton } from '../components/IconOnlyButton';
import {
  FONT_FAMILY,
  textStyles,
  useIsMotionReduced,
  useResolvedColorScheme,
  useThemeColors,
} from '../theme';

export function useNavigationTheme() {
  const theme = useThemeColors();
  const isDark = useResolvedColorScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        background: theme.background,
        border: theme.border,
        card: theme.background,
        notification: theme.primary,
        primary: theme.primary,
        text: theme.textPrimary,
      },
    }),
    [isDark, theme],
  );
}

export function useScreenOptions() {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  return {
    commonOptions: {
      title: t('common.appName'),
      animation: isMotionReduced ? 'none' : 'default',
      headerLeft: renderBackButton,
      headerShadowVisible: false,
      headerTitleAlign: 'center',
      headerTitleStyle: {
        fontFamily: FONT_FAMILY,
        fontSize: textStyles.heading.fontSize,
        fontWeight: textStyles.heading.fontWeight,
      },
    },
    // Forms are pushed, not presented: on iOS, the root's sheets and toasts
    // can't appear above a native modal.
    formOptions: {
      animation: isMotionReduced ? 'none' : 'fade_from_bottom',
      headerLeft: renderCloseButton,
    },
  };
}

function renderBackButton() {
  return <LeaveButton icon="chevron-left" labelKey="common.back" />;
}

function renderCloseButton() {
  return <LeaveButton icon="close" labelKey="common.close" />;
}

function LeaveButton({ icon, labelKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconOnlyButton
      icon={icon}
      label={t(labelKey)}
      onPress={navigation.goBack}
    />
  );
}
