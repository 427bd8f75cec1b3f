import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { NearbyStops } from './NearbyStops';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { StopSection } from './StopSection';
import { useNearbySearch } from './useNearbySearch';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useNetwork } from '../../hooks/useNetwork';

export function StopSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const campusStops = useNetwork().stops.filter((stop) => stop.isCampus);
  const nearbySearch = useNearbySearch();
  const scrollViewRef = useRef(null);
  const [text, setText] = useState('');
  const query = text.trim();

  useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);

  function changeText(nextText) {
    setText(nextText);
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }

  return (
    // An edge-to-edge window does not resize for the keyboard, so Android needs the padding too.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen
        ref={scrollViewRef}
        testID="search-results"
        header={<SearchField value={text} onChange={changeText} />}
        keyboardDismissMode="on-drag">
        {query === '' ? (
          <>
            <SectionHeading>{t('search.nearbyStops')}</SectionHeading>
            <NearbyStops search={nearbySearch} />
            <StopSection title={t('home.campusStops')} stops={campusStops} />
          </>
        ) : (
          <SearchResults query={query} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
