import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAdapters } from '../../hooks/useRuntime';

/** Takes the screen reader's focus for each new `title`. */
export function AlertTitle({ title }) {
  const navigation = useNavigation();
  const { screenReader } = useAdapters();
  const titleRef = useRef(null);

  useEffect(() => {
    screenReader.focus(titleRef.current);
    // The system resets the focus when the screen's opening transition ends.
    return navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing) screenReader.focus(titleRef.current);
    });
  }, [navigation, screenReader, title]);

  return (
    <View ref={titleRef} accessible role="heading">
      <AppText variant="largeTitle" color="onAlert" isCentered>
        {title}
      </AppText>
    </View>
  );
}
