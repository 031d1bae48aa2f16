import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { spacingScale } from '../../theme';
import { EntryRow } from './EntryRow';

/** Resolves to the chosen entry. The latest is listed first. */
export function CorrectionTargetSheet({ entries, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="title" style={styles.title}>
        {t('eventForm.chooseTarget')}
      </AppText>
      {/* Unlike FlashList, FlatList takes the height of a few rows. */}
      <FlatList
        data={entries.toReversed()}
        keyExtractor={entry => entry.original.id}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            onPress={() => onClose(item)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 0,
    paddingBottom: spacingScale.sm,
    paddingHorizontal: spacingScale.xl,
  },
  row: { paddingHorizontal: spacingScale.xl, paddingVertical: spacingScale.sm },
});
