import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText, CaptionText } from '../../components/AppText';
import { BottomActionBar } from '../../components/BottomActionBar';
import { CenteredScreen } from '../../components/feedback/CenteredScreen';
import { FailureView } from '../../components/feedback/FailureView';
import { MessageView } from '../../components/feedback/MessageView';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { ProgressView } from '../../components/feedback/ProgressView';
import { showErrorToast } from '../../components/feedback/showToast';
import { useUserAction } from '../../components/feedback/useUserAction';
import { InlineRow } from '../../components/InlineRow';
import { usePdfExport } from '../../hooks/useExports';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';
import { joinDetails } from '../../i18n/joinText';
import { contentColumn, spacingScale, useThemeColors } from '../../theme';
import { AUDIENCE_ICONS } from '../../theme/recordIcons';

export function PdfPreviewScreen({ route }) {
  const { t } = useTranslation();
  const { caseId, audience } = route.params;
  const { data: pdf, error, refetch } = usePdfExport(caseId, audience);

  useEffect(() => {
    if (error) {
      showErrorToast(t, t('pdfPreview.nothingShared'), error);
    }
  }, [error, t]);

  if (error) {
    return (
      <FailureView
        title={t('pdfPreview.exportFailed')}
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!pdf) {
    return (
      <ProgressView
        icon="file-export-outline"
        title={t('pdfPreview.creating')}
        message={t('pdfPreview.creatingHint')}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <View style={styles.banner}>
        <NoticeBanner
          {...AUDIENCE_ICONS[audience]}
          title={joinDetails([
            t(`pdfPreview.audience.${audience}.banner`),
            pdf.internalEntryCount > 0 &&
              t('pdfPreview.internalEntryCount', {
                count: pdf.internalEntryCount,
              }),
          ])}
        />
      </View>
      <PdfPages path={pdf.path} />
      <ShareBar pdf={pdf} />
    </View>
  );
}

function PdfPages({ path }) {
  const { t } = useTranslation();
  const { PdfView } = usePlatform();
  const theme = useThemeColors();
  const [viewError, setViewError] = useState(null);
  if (viewError) {
    return (
      <CenteredScreen>
        <MessageView
          icon="file-alert-outline"
          tone="amber"
          title={t('pdfPreview.viewFailed')}
          message={t('pdfPreview.viewFailedHint')}
        />
      </CenteredScreen>
    );
  }
  return (
    <View style={styles.screen}>
      <PdfView
        path={path}
        backgroundColor={theme.surfaceVariant}
        onError={setViewError}
      />
    </View>
  );
}

function ShareBar({ pdf }) {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const { formatFileSize } = useFormatter();
  const sharePdf = useUserAction(t('pdfPreview.nothingShared'), () =>
    shareSheet.shareFile({ path: pdf.path, mimeType: 'application/pdf' }),
  );
  return (
    <BottomActionBar>
      <InlineRow style={styles.shareRow}>
        <View style={styles.summary}>
          <AppText variant="bodyStrong">
            {joinDetails([
              t('pdfPreview.pageCount', { count: pdf.pageCount }),
              formatFileSize(pdf.sizeBytes),
            ])}
          </AppText>
          <CaptionText>{t('pdfPreview.keepSafe')}</CaptionText>
        </View>
        <AppButton
          icon="export-variant"
          label={t('pdfPreview.share')}
          onPress={sharePdf}
          style={styles.shareButton}
        />
      </InlineRow>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: {
    ...contentColumn,
    paddingBottom: spacingScale.md,
    paddingTop: spacingScale.xs,
  },
  shareRow: { rowGap: spacingScale.sm },
  summary: { flexBasis: 150, flexGrow: 4 },
  shareButton: { flexGrow: 1, flexShrink: 1 },
});
