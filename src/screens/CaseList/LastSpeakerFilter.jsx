import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../components/ChoiceChip';
import { InlineRow } from '../../components/InlineRow';
import { SIDES } from '../../domain/eventTypes';

/** Pressing the selected chip again clears the filter. */
export function LastSpeakerFilter({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <InlineRow>
      {SIDES.map(speaker => (
        <ChoiceChip
          key={speaker}
          role="checkbox"
          label={t(`caseList.lastSpeaker.${speaker}`)}
          isSelected={speaker === value}
          onPress={() => onChange(speaker === value ? null : speaker)}
        />
      ))}
    </InlineRow>
  );
}
