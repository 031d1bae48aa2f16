import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../components/feedback/QueryView';
import { useScreenTitle } from '../../components/useScreenTitle';
import { useCaseDetail } from '../../hooks/useCases';
import { CaseActionBar } from './CaseActionBar';
import { CaseOverview } from './CaseOverview';
import { Timeline } from './Timeline';

export function CaseDetailScreen({ route }) {
  const { t } = useTranslation();
  const { caseId, savedEventId } = route.params;
  const query = useCaseDetail(caseId);
  const caseNumber = query.data?.caseRecord.caseNumber;
  useScreenTitle(
    caseNumber
      ? t('record.caseTitle', { caseNumber })
      : t('caseDetail.untitled'),
  );
  return (
    <QueryView query={query}>
      {detail => (
        <View style={styles.screen}>
          <Timeline
            detail={detail}
            savedEventId={savedEventId}
            header={<CaseOverview detail={detail} />}
          />
          <CaseActionBar caseRecord={detail.caseRecord} />
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
