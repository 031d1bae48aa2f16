import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageView } from '../../components/feedback/MessageView';
import { QueryView } from '../../components/feedback/QueryView';
import { KeyboardAvoidingScreen } from '../../components/KeyboardAvoidingScreen';
import { PagedList } from '../../components/PagedList';
import { SearchInput } from '../../components/SearchInput';
import { isBlank } from '../../domain/text';
import { useEventSearch } from '../../hooks/useCases';
import { contentColumn, spacingScale } from '../../theme';
import { EventMatchRow } from './EventMatchRow';

// A query without matches scans every event, so it waits for a pause in typing.
const DEBOUNCE_MS = 200;

export function EventSearchScreen({ route }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [inputText, setInputText] = useState(route.params.searchText);
  const [searchText, setSearchText] = useState(inputText);
  const query = useEventSearch(searchText);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearchText(inputText), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [inputText]);

  function changeInputText(text) {
    setInputText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <KeyboardAvoidingScreen>
      <View style={styles.input}>
        <SearchInput
          label={t('eventSearch.search')}
          value={inputText}
          isBusy={query.isPlaceholderData}
          onChange={changeInputText}
        />
      </View>
      <QueryView query={query}>
        {() => (
          <PagedList
            ref={listRef}
            query={query}
            renderRow={renderRow}
            keyExtractor={getRowKey}
            bottomClearance={spacingScale.lg}
            ListEmptyComponent={
              <MessageView
                icon="text-search"
                title={t(
                  isBlank(searchText)
                    ? 'eventSearch.prompt'
                    : 'eventSearch.noMatches',
                )}
                message={t('eventSearch.scope')}
              />
            }
          />
        )}
      </QueryView>
    </KeyboardAvoidingScreen>
  );
}

function renderRow(row) {
  return <EventMatchRow row={row} />;
}

function getRowKey(row) {
  return row.eventId;
}

const styles = StyleSheet.create({
  input: { ...contentColumn, paddingVertical: 6 },
});
