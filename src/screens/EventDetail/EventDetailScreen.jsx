import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { QueryView } from '../../components/feedback/QueryView';
import { IconRow } from '../../components/IconRow';
import { useOpenCase } from '../../components/record/useOpenCase';
import { useOpenEventForm } from '../../components/record/useOpenEventForm';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useScreenTitle } from '../../components/useScreenTitle';
import { isActionAllowed } from '../../domain/caseActions';
import { findEntry } from '../../domain/timeline';
import { useCaseDetail } from '../../hooks/useCases';
import { joinDetails } from '../../i18n/joinText';
import { CorrectionHistory } from './CorrectionHistory';
import { EntryAttachments } from './EntryAttachments';
import { EntryValues } from './EntryValues';

/** The entry that holds `eventId`, which can be the id of a correction. */
export function EventDetailScreen({ route }) {
  const { t } = useTranslation();
  const { caseId, eventId } = route.params;
  const query = useCaseDetail(caseId);
  const openCase = useOpenCase();
  const openEventForm = useOpenEventForm(caseId);
  const entry = query.data && findEntry(query.data.entries, eventId);
  useScreenTitle(
    entry
      ? t('eventDetail.title', { seq: entry.original.seq })
      : t('eventDetail.untitled'),
  );

  return (
    <QueryView query={query}>
      {({ caseRecord }) => (
        <ScrollScreen
          footer={
            isActionAllowed('addEvent', caseRecord) && (
              <AppButton
                variant="secondary"
                icon="pencil-outline"
                label={t('eventDetail.correct')}
                onPress={() => openEventForm(eventId)}
              />
            )
          }
        >
          <EntryValues entry={entry} priceBasis={caseRecord.priceBasis} />
          {entry.attachments.length > 0 && (
            <EntryAttachments attachments={entry.attachments} />
          )}
          {entry.corrections.length > 0 && <CorrectionHistory entry={entry} />}
          <RowGroup>
            <IconRow
              icon="briefcase-outline"
              title={caseRecord.name}
              titleProps={{ numberOfLines: 2 }}
              subtitle={joinDetails([
                `#${caseRecord.caseNumber}`,
                caseRecord.partnerName,
              ])}
              subtitleProps={{ numberOfLines: 1 }}
              onPress={() => openCase(caseId)}
            />
          </RowGroup>
        </ScrollScreen>
      )}
    </QueryView>
  );
}
