import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/**
 * While `canGoBack`, Android's back button calls `goBack` instead of closing the screen, and the
 * iOS back swipe is left to the web view.
 */
export function useSystemBack(canGoBack, goBack) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ gestureEnabled: !canGoBack });
      if (!canGoBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack, goBack, navigation])
  );
}
