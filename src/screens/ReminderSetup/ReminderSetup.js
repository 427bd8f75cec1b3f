import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { AlightStopField } from './AlightStopField';
import { ArrivalActions } from './ArrivalActions';
import { ArrivalField } from './ArrivalField';
import { BoardingFields } from './BoardingFields';
import { DraftNotice } from './DraftNotice';
import { GetOffActions } from './GetOffActions';
import { SavePrompts } from './SavePrompts';
import { StopsBeforeField } from './StopsBeforeField';
import { WalkingTimeField } from './WalkingTimeField';
import { getBoardingChanges, toDraft } from './reminderForm';
import { useArrivalOptions } from './useArrivalOptions';
import { useReminderSave } from './useReminderSave';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';

const TYPES = ['arrival', 'getoff'];

export function ReminderSetup({ header, form, boardVisit, onChange }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const formDraft = toDraft(form, boardVisit.route);
  const arrivalOptions = useArrivalOptions(boardVisit, formDraft);
  const { isLoading, selectedArrival } = arrivalOptions;
  const draft = { ...formDraft, arrival: isLoading ? null : selectedArrival };
  const save = useReminderSave();
  const Actions = form.type === 'arrival' ? ArrivalActions : GetOffActions;

  function updateForm(changes) {
    if (save.refusal) save.resumeEditing();
    onChange({ ...form, ...changes });
  }

  const footer = (
    <>
      <DraftNotice draft={draft} refusal={save.step === 'editing' ? save.refusal : null} />
      <Actions
        draft={draft}
        isDisabled={isLoading || save.step === 'saving'}
        onSave={() => save.saveDraft({ draft })}
        onSaveAndStart={() => save.saveDraft({ draft, shouldStartTrip: true })}
      />
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen ref={scrollViewRef} header={header} footer={footer} keyboardDismissMode="on-drag">
        <SegmentedControl
          label={t('reminderSetup.type')}
          options={TYPES.map((type) => ({ value: type, label: t(`reminderSetup.types.${type}`) }))}
          value={form.type}
          onChange={(type) => updateForm({ type })}
        />
        <BoardingFields
          boardVisit={boardVisit}
          onChange={(visit) => updateForm(getBoardingChanges(form, visit))}
        />
        {form.type === 'arrival' ? (
          <>
            <WalkingTimeField
              text={form.walkMinutesText}
              isRefused={save.refusal === 'invalidWalkMinutes'}
              scrollViewRef={scrollViewRef}
              onChangeText={(walkMinutesText) => updateForm({ walkMinutesText })}
            />
            <ArrivalField
              route={boardVisit.route}
              options={arrivalOptions}
              onChange={(chosenArrival) => updateForm({ chosenArrival })}
            />
          </>
        ) : (
          <>
            <StopsBeforeField
              value={form.stopsBefore}
              onChange={(stopsBefore) => updateForm({ stopsBefore })}
            />
            <AlightStopField
              key={boardVisit.key}
              boardVisit={boardVisit}
              draft={draft}
              onChange={(alightStopId) => updateForm({ alightStopId })}
            />
          </>
        )}
      </Screen>
      <SavePrompts save={save} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
