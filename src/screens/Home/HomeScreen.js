import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { FavouritesPanel } from './FavouritesPanel';
import { SearchBar } from './SearchBar';
import { RouteChips } from '../../components/RouteChips';

export function HomeScreen() {
  const navigation = useNavigation();
  return (
    <View style={{ flex: 1 }}>
      <SearchBar />
      <RouteChips onSelect={(routeId) => navigation.navigate('RouteMap', { routeId })} />
      <FavouritesPanel />
    </View>
  );
}
