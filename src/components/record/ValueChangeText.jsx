import { useTranslation } from 'react-i18next';
import { AppText, CaptionText } from '../AppText';

/** "old → new", after an optional label. */
export function ValueChangeText({ label, oldText, newText }) {
  const { t } = useTranslation();
  const prefix = label ? `${label}  ` : '';
  return (
    <CaptionText
      aria-label={prefix + t('common.valueChange', { oldText, newText })}
    >
      {label && <CaptionText color="textBody">{prefix}</CaptionText>}
      {`${oldText}  →  `}
      <AppText variant="captionStrong">{newText}</AppText>
    </CaptionText>
  );
}
