import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonPair } from '../../components/ButtonPair';
import { useUserAction } from '../../components/feedback/useUserAction';
import { IconRow } from '../../components/IconRow';
import { ConfirmDeletionSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { Surface } from '../../components/Surface';
import { useDiscardDraft, useDrafts } from '../../hooks/useDrafts';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';
import { useOpenAgreementForm } from './useOpenAgreementForm';

export function DraftNotices({ caseId }) {
  const { data: drafts = {} } = useDrafts(caseId);
  return Object.entries(drafts).map(
    ([kind, draft]) =>
      draft && (
        <DraftNotice key={kind} caseId={caseId} kind={kind} draft={draft} />
      ),
  );
}

function DraftNotice({ caseId, kind, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { formatDateTime } = useFormatter();
  const openAgreementForm = useOpenAgreementForm(caseId);
  const deletion = useDiscardDraft();

  const resumeDraft = useUserAction(t('common.actionFailed'), async () => {
    if (kind === 'event') {
      navigation.navigate('EventForm', { caseId });
    } else {
      await openAgreementForm();
    }
  });

  const discardDraft = useUserAction(t('draft.discardFailed'), async () => {
    const isConfirmed = await openSheet(ConfirmDeletionSheet, {
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      cancelLabel: t('draft.keep'),
      confirmLabel: t('draft.discard'),
    });
    if (isConfirmed) {
      await deletion.mutateAsync({ caseId, kind });
    }
  });

  return (
    <Surface style={styles.notice}>
      <IconRow
        icon="file-document-edit-outline"
        tone="amber"
        title={t(`draft.title.${kind}`)}
        subtitle={t('draft.editedAt', {
          dateTime: formatDateTime(draft.updatedAt),
        })}
      />
      <ButtonPair
        secondary={{ label: t('common.discard'), onPress: discardDraft }}
        primary={{ label: t('draft.resume'), onPress: resumeDraft }}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacingScale.xs },
});
