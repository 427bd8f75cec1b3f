import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderActions } from './ReminderActions';
import { describeRoute } from '../../arrivals/arrivalText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RouteBadge } from '../../components/RouteBadge';
import { joinPhrases } from '../../locales/languages';

/** Opens the reminder's actions. `summary` is the result of summarizeReminder. */
export function ReminderRow({ reminderId, summary: { route, title, description }, isPast }) {
  const { t, i18n } = useTranslation();
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  return (
    <>
      <ListRow
        aria-label={joinPhrases(i18n, [title, route && describeRoute(i18n, route), description])}
        accessibilityHint={t('reminders.opensActions')}
        leading={
          route ? <RouteBadge route={route} /> : <IconTile icon="map-marker-off" tone="warning" />
        }
        title={title}
        description={description}
        trailing={isPast ? null : <Icon name="dots-vertical" />}
        onPress={() => setAreActionsOpen(true)}
      />
      {areActionsOpen && (
        <ReminderActions
          reminderId={reminderId}
          title={title}
          isPast={isPast}
          onClose={() => setAreActionsOpen(false)}
        />
      )}
    </>
  );
}
