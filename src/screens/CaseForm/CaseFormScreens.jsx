import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { showSuccessToast } from '../../components/feedback/showToast';
import { getCurrentDate } from '../../domain/time';
import {
  useCaseDetail,
  useCreateCase,
  useEditCase,
  useLatestPersonInCharge,
} from '../../hooks/useCases';
import { usePlatform } from '../../hooks/usePlatform';
import { CaseForm } from './CaseForm';

export function NewCaseScreen({ navigation }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const personInChargeQuery = useLatestPersonInCharge();
  const creation = useCreateCase();

  function openNewCase({ id, caseNumber }) {
    navigation.replace('CaseDetail', { caseId: id });
    showSuccessToast(t('caseForm.created', { caseNumber }));
  }

  return (
    <QueryView query={personInChargeQuery}>
      {personInCharge => (
        <CaseForm
          initialFields={{ personInCharge, startDate: getCurrentDate(clock) }}
          submitLabel={t('caseForm.create')}
          isSaving={creation.isPending}
          onSave={creation.mutateAsync}
          onSaved={openNewCase}
        />
      )}
    </QueryView>
  );
}

export function EditCaseScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const detailQuery = useCaseDetail(caseId);
  const edit = useEditCase();

  function returnToCase() {
    navigation.goBack();
    showSuccessToast(t('caseForm.saved'));
  }

  return (
    <QueryView query={detailQuery}>
      {({ caseRecord }) => (
        <CaseForm
          initialFields={caseRecord}
          submitLabel={t('caseForm.save')}
          notice={t('caseForm.editNotice')}
          isSaving={edit.isPending}
          onSave={values => edit.mutateAsync({ caseId, values })}
          onSaved={returnToCase}
        />
      )}
    </QueryView>
  );
}
