import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomActionBar } from '../../components/BottomActionBar';
import { ButtonPair } from '../../components/ButtonPair';
import { IconOnlyButton } from '../../components/IconOnlyButton';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { getCaseTab } from '../../domain/caseStatus';
import { CaseActionsSheet } from './CaseActionsSheet';
import { useCaseActions } from './useCaseActions';

const EXPORT_ICON = 'file-export-outline';

const BUTTONS_BY_TAB = {
  inDiscussion: {
    secondary: { action: 'markAgreed', icon: 'handshake-outline' },
    primary: { action: 'addEvent', icon: 'plus' },
  },
  agreed: {
    secondary: { action: 'close' },
    primary: { action: 'exportPdf', icon: EXPORT_ICON },
  },
  closed: {
    secondary: { action: 'renegotiate', textKey: 'shortTitle' },
    primary: { action: 'exportPdf', icon: EXPORT_ICON },
  },
};

/** The case's main actions in the bottom bar, and the rest in the header. */
export function CaseActionBar({ caseRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startAction = useCaseActions(caseRecord);
  const buttons = BUTTONS_BY_TAB[getCaseTab(caseRecord.status)];

  useLayoutEffect(() => {
    navigation.setOptions(buildHeaderOptions(caseRecord, startAction));
  }, [caseRecord, navigation, startAction]);

  function buildButtonProps({ action, icon, textKey = 'title' }) {
    return {
      icon,
      label: t(`caseActions.${action}.${textKey}`),
      onPress: () => startAction(action),
    };
  }

  return (
    <BottomActionBar>
      <ButtonPair
        secondary={buildButtonProps(buttons.secondary)}
        primary={buildButtonProps(buttons.primary)}
      />
    </BottomActionBar>
  );
}

function buildHeaderOptions(caseRecord, onAction) {
  return {
    headerRight: () => (
      <HeaderButtons caseRecord={caseRecord} onAction={onAction} />
    ),
  };
}

function HeaderButtons({ caseRecord, onAction }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  async function openMenu() {
    const action = await openSheet(CaseActionsSheet, { caseRecord });
    if (action) {
      onAction(action);
    }
  }

  return (
    <View style={styles.headerButtons}>
      <IconOnlyButton
        icon={EXPORT_ICON}
        label={t('caseActions.exportPdf.title')}
        onPress={() => onAction('exportPdf')}
      />
      <IconOnlyButton
        icon="dots-horizontal"
        label={t('caseActions.more')}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
});
