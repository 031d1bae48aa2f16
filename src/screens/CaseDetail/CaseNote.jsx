import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkButton } from '../../components/LinkButton';
import { LabeledValue } from '../../components/record/LabeledValue';
import { Surface } from '../../components/Surface';
import { spacingScale } from '../../theme';

const COLLAPSED_LINE_COUNT = 4;
const COLLAPSE_LENGTH = 240;

/** The memo or the reason for ending. A long one starts collapsed. */
export function CaseNote({ label, text }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) {
    return null;
  }
  const isLong =
    text.length > COLLAPSE_LENGTH ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <Surface>
      <LabeledValue label={label}>
        <AppText
          variant="small"
          color="textBody"
          numberOfLines={
            isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
          }
        >
          {text}
        </AppText>
      </LabeledValue>
      {isLong && (
        <LinkButton
          label={t(isExpanded ? 'common.showLess' : 'common.showAll')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  toggle: { marginBottom: -spacingScale.md },
});
