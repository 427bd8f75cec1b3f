import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';

// The bar shares every screen with its header and footer. Active Trip shows the text at full scale.
const MAX_FONT_SCALE = 1.3;

export function BarText({ title, description, color, ...viewProps }) {
  return (
    <View testID="trip-bar" style={styles.text} {...viewProps}>
      <AppText weight="bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </AppText>
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
