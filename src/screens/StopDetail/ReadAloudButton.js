import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeVisit } from '../../arrivals/arrivalText';
import { getBannerStatus } from '../../arrivals/bannerStatus';
import { getVisitDisplay } from '../../arrivals/visitArrivals';
import { Button } from '../../components/Button';
import { useLocalize } from '../../hooks/useLocalize';
import { useNetwork } from '../../hooks/useNetwork';
import { useRuntime } from '../../hooks/useRuntime';
import { speakText } from '../../speakText';
import { getNowMs } from '../../state/clock';

export function ReadAloudButton({ stop, visits, feed }) {
  const { t, i18n } = useTranslation();
  const localize = useLocalize();
  const runtime = useRuntime();
  const { timetables } = useNetwork();
  const hasSpokenRef = useRef(false);

  // Leaving the stop ends its reading, and must not cut off a trip's announcement otherwise.
  useFocusEffect(
    useCallback(() => {
      return () => {
        if (hasSpokenRef.current) runtime.adapters.speech.stop();
        hasSpokenRef.current = false;
      };
    }, [runtime])
  );

  function speakArrivals() {
    const nowMs = getNowMs(runtime.store);
    const bannerStatus = getBannerStatus(feed, timetables, nowMs);
    const sentences = [
      localize(stop, 'name'),
      ...(bannerStatus ? [t(`arrivals.banners.${bannerStatus}.title`)] : []),
      ...visits.map((visit) =>
        describeVisit(i18n, visit, getVisitDisplay({ feed, timetables, visit, nowMs }))
      ),
    ];
    speakText(runtime, sentences.join(t('common.sentenceSeparator')));
    hasSpokenRef.current = true;
  }

  return (
    <Button
      label={t('stop.readAloud')}
      icon="volume-high"
      variant="tonal"
      isCompact
      onPress={speakArrivals}
    />
  );
}
