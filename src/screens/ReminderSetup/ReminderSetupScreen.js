import { useStore } from 'jotai';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderSetup } from './ReminderSetup';
import {
  createForm,
  createFormFromReminder,
  findBoardVisit,
  findDefaultVisit,
} from './reminderForm';
import { getVisitParams } from '../../arrivals/stopVisits';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useNetwork } from '../../hooks/useNetwork';
import { findReminder } from '../../reminders/reminderLists';
import { favouriteStopsAtom } from '../../state/favourites';
import { networkAtom } from '../../state/network';
import { remindersAtom } from '../../state/reminders';

function createDefaultForm(store, type = 'arrival') {
  const visit = findDefaultVisit(store.get(networkAtom), store.get(favouriteStopsAtom));
  return createForm({ type, ...getVisitParams(visit) });
}

function createInitialForm(store, params) {
  const reminder = findReminder(store.get(remindersAtom), params.reminderId);
  if (reminder) return createFormFromReminder(reminder, params.isCopy);
  return params.stopId ? createForm(params) : createDefaultForm(store);
}

/** Takes { type, directionId, stopId }, or { reminderId, isCopy }, or no parameters. */
export function ReminderSetupScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const store = useStore();
  const network = useNetwork();
  const [form, setForm] = useState(() => createInitialForm(store, params));
  const { id, type, directionId, boardStopId } = form;
  const boardVisit = useMemo(
    () => findBoardVisit(network, { directionId, boardStopId }),
    [network, directionId, boardStopId]
  );
  const header = <TitleBar title={t(id ? 'reminderSetup.editTitle' : 'reminderSetup.newTitle')} />;

  if (boardVisit) {
    return <ReminderSetup header={header} form={form} boardVisit={boardVisit} onChange={setForm} />;
  }
  return (
    <Screen header={header}>
      <EmptyState icon="map-marker-off" title={t('stop.noLongerServed')}>
        <Button
          label={t('reminderSetup.chooseStop')}
          variant="tonal"
          onPress={() => setForm({ ...createDefaultForm(store, type), id })}
        />
      </EmptyState>
    </Screen>
  );
}
