import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { InlineRow } from '../../components/InlineRow';
import { CaseStatusPill } from '../../components/record/CaseStatusPill';
import { useOpenCase } from '../../components/record/useOpenCase';
import { PillLink } from '../../components/TonePill';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';

// A longer name takes a smaller size, so that it doesn't fill the screen.
const MAX_TITLE_LENGTH = 48;

export function CaseIdentity({ detail }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const { caseRecord, sourceCase, renegotiations } = detail;
  return (
    <View>
      <InlineRow style={styles.pills}>
        <CaseStatusPill caseRecord={caseRecord} />
        {sourceCase && (
          <CaseLink labelKey="record.renegotiationOf" linkedCase={sourceCase} />
        )}
        {renegotiations.map(linkedCase => (
          <CaseLink
            key={linkedCase.id}
            labelKey="record.renegotiatedIn"
            linkedCase={linkedCase}
          />
        ))}
      </InlineRow>
      <AppText
        role="heading"
        variant={
          caseRecord.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
        }
        selectable
      >
        {caseRecord.name}
      </AppText>
      <AppText color="textBody" selectable>
        {caseRecord.partnerName}
      </AppText>
      <InlineRow style={styles.facts}>
        <IconLabel icon="account-outline">
          {caseRecord.personInCharge}
        </IconLabel>
        <IconLabel icon="calendar-blank-outline">
          {t('caseDetail.started', {
            date: formatCalendarDate(caseRecord.startDate),
          })}
        </IconLabel>
      </InlineRow>
    </View>
  );
}

function CaseLink({ labelKey, linkedCase }) {
  const { t } = useTranslation();
  const openCase = useOpenCase();
  return (
    <PillLink
      icon="link-variant"
      tone="orange"
      label={t(labelKey, { caseNumber: linkedCase.caseNumber })}
      onPress={() => openCase(linkedCase.id)}
    />
  );
}

const styles = StyleSheet.create({
  pills: { alignContent: 'center', minHeight: 34, rowGap: 0 },
  facts: { columnGap: spacingScale.lg, marginTop: spacingScale.xs },
});
