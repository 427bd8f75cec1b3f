import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SettingRow } from './SettingRow';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from '../../components/Touchable';
import { joinPhrases } from '../../locales/languages';
import { SPACING } from '../../styles/tokens';

// A taller row has large text, whose words would break between the icon and the indicator.
const MAX_INLINE_HEIGHT = 160;

export function SwitchRow({ name, icon, value, onChange }) {
  const { t, i18n } = useTranslation();
  const [isStacked, setIsStacked] = useState(false);
  const label = joinPhrases(i18n, [t(`settings.${name}.title`), t(`settings.${name}.description`)]);
  const indicator = <SwitchIndicator isOn={value} />;

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.height > MAX_INLINE_HEIGHT) setIsStacked(true);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onLayout={handleLayout}
      onPress={() => onChange(!value)}>
      {isStacked ? (
        <>
          <SettingRow name={name} leading={null} />
          <View style={styles.stackedIndicator}>{indicator}</View>
        </>
      ) : (
        <SettingRow name={name} icon={icon} trailing={indicator} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stackedIndicator: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
