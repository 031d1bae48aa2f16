import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { isActionAllowed } from '../../domain/caseActions';
import { STATUS_ICONS } from '../../theme/recordIcons';

const MENU_ITEMS = [
  { value: 'edit', icon: 'pencil-outline' },
  { value: 'close', hasHint: true, ...STATUS_ICONS.closed },
  { value: 'cancel', hasHint: true, ...STATUS_ICONS.cancelled },
  { value: 'withdraw', hasHint: true, ...STATUS_ICONS.withdrawn },
  { value: 'renegotiate', icon: 'content-duplicate', hasSeparator: true },
  { value: 'delete', icon: 'trash-can-outline', tone: 'red' },
];

/** Resolves to an action. A blocked one stays in the menu, to give its reasons. */
export function CaseActionsSheet({ caseRecord, onClose }) {
  const { t } = useTranslation();

  function buildItem({ hasHint, ...item }) {
    const title = t(`caseActions.${item.value}.title`);
    if (!isActionAllowed(item.value, caseRecord)) {
      return {
        ...item,
        title,
        titleProps: { color: 'textSecondary' },
        tone: 'slate',
        trailingIcon: 'lock-outline',
        'aria-label': t('caseActions.blockedLabel', { title }),
      };
    }
    const subtitle =
      hasHint &&
      t(`caseActions.${item.value}.hint`, { context: caseRecord.status });
    return { ...item, title, subtitle };
  }

  // A case that can't be edited never can again, so that item is left out.
  const items = MENU_ITEMS.filter(
    ({ value }) => value !== 'edit' || isActionAllowed('edit', caseRecord),
  );
  return (
    <MenuSheet
      title={t('record.caseTitle', { caseNumber: caseRecord.caseNumber })}
      items={items.map(buildItem)}
      onClose={onClose}
    />
  );
}
