import { Platform, View } from 'react-native';

// On iOS, "tablist" and "tab" map to no trait. VoiceOver reads the children of a "tabbar" as tabs.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** Holds controls with the role "tab". A collapsable view would not be their native parent. */
export function TabList(viewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
