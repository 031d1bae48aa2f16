import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserAction } from '../../components/feedback/useUserAction';
import { IconRow } from '../../components/IconRow';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { TonePill } from '../../components/TonePill';
import { useExportCsv } from '../../hooks/useExports';
import { usePlatform } from '../../hooks/usePlatform';

const TABLES = [
  { value: 'cases', icon: 'briefcase-outline', tone: 'blue' },
  { value: 'events', icon: 'timeline-text-outline', tone: 'violet' },
  { value: 'terms', icon: 'handshake-outline', tone: 'green' },
];

export function ExportSpreadsheetRow() {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const csvExport = useExportCsv();

  const exportSpreadsheet = useUserAction(t('spreadsheet.failed'), async () => {
    const table = await openSheet(MenuSheet, {
      title: t('spreadsheet.title'),
      message: t('spreadsheet.message'),
      items: TABLES.map(item => ({
        ...item,
        title: t(`spreadsheet.${item.value}.title`),
        subtitle: t(`spreadsheet.${item.value}.hint`),
      })),
    });
    if (!table) {
      return;
    }
    const { path } = await csvExport.mutateAsync(table);
    // A user who left Settings during a long export expects no share sheet.
    if (navigation.isFocused()) {
      await shareSheet.shareFile({ path, mimeType: 'text/csv' });
    }
  });

  return (
    <IconRow
      icon="file-table-outline"
      title={t('spreadsheet.title')}
      aria-busy={csvExport.isPending}
      aside={
        csvExport.isPending && (
          <TonePill
            tone="orange"
            label={t('spreadsheet.progress', { percent: csvExport.percent })}
          />
        )
      }
      onPress={exportSpreadsheet}
    />
  );
}
