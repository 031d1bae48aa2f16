import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { AUDIENCE_ICONS } from '../../theme/recordIcons';

/** Nothing is preselected, because an internal check can hold the floor price. */
export function AudienceSheet({ onClose }) {
  const { t } = useTranslation();
  const items = Object.keys(AUDIENCE_ICONS).map((audience, index) => ({
    ...AUDIENCE_ICONS[audience],
    value: audience,
    title: t(`pdfPreview.audience.${audience}.title`),
    subtitle: t(`pdfPreview.audience.${audience}.hint`),
    hasSeparator: index > 0,
  }));
  return (
    <MenuSheet
      title={t('pdfPreview.audienceQuestion')}
      items={items}
      onClose={onClose}
    />
  );
}
