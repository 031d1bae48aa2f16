import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CaptionText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { InlineRow } from '../../components/InlineRow';
import { PressableView } from '../../components/PressableView';
import { AmountText } from '../../components/record/AmountText';
import { Surface } from '../../components/Surface';
import { PillLink, TonePill } from '../../components/TonePill';
import { useFormatter } from '../../hooks/useFormatter';
import { joinSpokenText } from '../../i18n/joinText';
import { contentColumn, createThemedStyles, spacingScale } from '../../theme';
import { CONTACT_CHANNEL_ICONS } from '../../theme/recordIcons';
import { describeTimelineRow } from './describeTimelineRow';
import { HighlightOutline } from './HighlightOutline';

const TEXT_LINE_COUNT = 4;

// Memoized so that highlighting one row re-renders no other.
export const TimelineRow = memo(function TimelineRow({
  row,
  isLast,
  highlight,
  onShowEvent,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const description = describeTimelineRow(t, formatter, row);
  const { icon, tone, link } = description;
  const { caseId, id: eventId } = row.event;
  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        <IconTile variant="marker" icon={icon} tone={tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Surface style={styles.surface}>
        <PressableView
          aria-label={buildSpokenText(t, formatter, description)}
          onPress={() =>
            navigation.navigate('EventDetail', { caseId, eventId })
          }
          style={[styles.content, link && styles.contentAboveLink]}
        >
          <RowContent description={description} />
        </PressableView>
        {link && (
          <InlineRow style={styles.link}>
            <PillLink
              icon={link.icon}
              tone={link.tone}
              label={link.label}
              onPress={() => onShowEvent(link.eventId)}
            />
          </InlineRow>
        )}
        {highlight && <HighlightOutline onFinish={highlight.onFinish} />}
      </Surface>
    </View>
  );
});

function RowContent({ description }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { amountYen, attachmentCount, contactChannel, isStruck, isTextStruck } =
    description;
  return (
    <>
      <InlineRow isSpread>
        <AppText variant="bodyBold" tone={description.tone} isStruck={isStruck}>
          {description.title}
        </AppText>
        {amountYen !== undefined && (
          <AmountText
            amountYen={amountYen}
            color={isStruck ? 'textSecondary' : 'textPrimary'}
            isStruck={isStruck}
          />
        )}
      </InlineRow>
      <CaptionText>{description.caption}</CaptionText>
      {description.replacedValues.map((value, index) => (
        <View key={index} style={styles.replacedValue}>
          <CaptionText isStruck numberOfLines={1}>
            {value}
          </CaptionText>
          <CaptionText style={styles.originalLabel}>
            {t('timeline.original')}
          </CaptionText>
        </View>
      ))}
      {description.text !== '' && (
        <AppText
          variant="small"
          color={isTextStruck ? 'textSecondary' : 'textBody'}
          isStruck={isTextStruck}
          numberOfLines={TEXT_LINE_COUNT}
          style={styles.text}
        >
          {description.text}
        </AppText>
      )}
      {(attachmentCount > 0 || contactChannel) && (
        <InlineRow style={styles.pills}>
          {attachmentCount > 0 && (
            <TonePill
              icon="paperclip"
              label={t('common.fileCount', { count: attachmentCount })}
            />
          )}
          {contactChannel && (
            <TonePill
              icon={CONTACT_CHANNEL_ICONS[contactChannel]}
              label={t(`record.contactChannel.${contactChannel}`)}
            />
          )}
        </InlineRow>
      )}
    </>
  );
}

function buildSpokenText(t, { formatYen }, description) {
  const { amountYen, attachmentCount, contactChannel } = description;
  return joinSpokenText(t, [
    description.title,
    amountYen !== undefined && formatYen(amountYen),
    description.caption,
    ...description.replacedValues.map(
      value => `${value} ${t('timeline.original')}`,
    ),
    description.text,
    attachmentCount > 0 && t('common.fileCount', { count: attachmentCount }),
    contactChannel && t(`record.contactChannel.${contactChannel}`),
    description.link?.label,
  ]);
}

const useStyles = createThemedStyles(theme => ({
  row: { ...contentColumn, flexDirection: 'row', gap: 10 },
  markerColumn: { alignItems: 'center', paddingTop: 10 },
  // It reaches into the next row, down to that row's marker.
  connector: {
    backgroundColor: theme.border,
    flex: 1,
    marginBottom: -10,
    width: 2,
  },
  surface: { flex: 1, marginBottom: spacingScale.md, padding: 0 },
  content: { paddingHorizontal: 14, paddingVertical: spacingScale.md },
  contentAboveLink: { paddingBottom: 0 },
  link: { paddingBottom: 2, paddingHorizontal: 14 },
  replacedValue: {
    flexDirection: 'row',
    gap: spacingScale.xs,
    marginTop: spacingScale.xs,
  },
  originalLabel: { flexShrink: 0 },
  text: { marginTop: spacingScale.xs },
  pills: { marginTop: spacingScale.sm },
}));
