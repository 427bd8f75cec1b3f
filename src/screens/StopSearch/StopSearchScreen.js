import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { NearbyStops } from './NearbyStops';
import { ResultsHeader } from './ResultsHeader';
import { SearchField } from './SearchField';
import { StopResult } from './StopResult';
import { searchNetwork } from './searchNetwork';
import { useNearbySearch } from './useNearbySearch';
import { Card } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeading } from '../../components/SectionHeading';
import { useNetwork } from '../../hooks/useNetwork';

function renderStop({ item: stop }) {
  return (
    <Card>
      <StopResult stop={stop} />
    </Card>
  );
}

export function StopSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const network = useNetwork();
  const nearbySearch = useNearbySearch();
  const listRef = useRef(null);
  const [text, setText] = useState('');
  const query = text.trim();
  const results = searchNetwork(network, query);
  const campusStops = network.stops.filter((stop) => stop.isCampus);

  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  function changeText(nextText) {
    setText(nextText);
    listRef.current.scrollToTop();
  }

  const suggestionsHeader = (
    <>
      <SectionHeading>{t('search.nearbyStops')}</SectionHeading>
      <NearbyStops search={nearbySearch} />
      {campusStops.length > 0 && <SectionHeading>{t('home.campusStops')}</SectionHeading>}
    </>
  );
  return (
    // An edge-to-edge window does not resize for the keyboard, so Android needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ListScreen
        ref={listRef}
        testID="search-results"
        header={<SearchField value={text} onChange={changeText} />}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          query === '' ? suggestionsHeader : <ResultsHeader query={query} results={results} />
        }
        data={query === '' ? campusStops : results.stops}
        keyExtractor={({ id }) => id}
        renderItem={renderStop}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
