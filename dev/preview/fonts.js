import figtreeRegular from '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf';
import figtreeSemiBold from '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf';
import figtreeBold from '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { Asset } from 'expo-asset';

const FONTS = [
  { family: 'Figtree', weight: '400', asset: figtreeRegular },
  { family: 'Figtree', weight: '600', asset: figtreeSemiBold },
  { family: 'Figtree', weight: '700', asset: figtreeBold },
  { family: 'MaterialDesignIcons', weight: '400', asset: icons },
];

/** A phone build embeds these fonts. The browser has to download them. */
export function registerFonts() {
  for (const { family, weight, asset } of FONTS) {
    document.fonts.add(new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight }));
  }
}
