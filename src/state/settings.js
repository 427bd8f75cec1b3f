import { atom } from 'jotai';
import * as v from 'valibot';

import { createStoredAtom } from './storedAtom';
import { LANGUAGES } from '../locales/languages';

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES];

// Each field falls back alone, so one unreadable setting does not reset the others.
const settingsSchema = v.object({
  voiceOn: v.fallback(v.boolean(), false),
  diagnosticsOn: v.fallback(v.boolean(), false),
  language: v.fallback(v.picklist(LANGUAGE_SETTINGS), 'system'),
});

export const settingsAtom = createStoredAtom({
  key: 'settings',
  schema: settingsSchema,
  defaultValue: v.getFallbacks(settingsSchema),
});

export const updateSettingsAtom = atom(null, (get, set, changes) =>
  set(settingsAtom, { ...get(settingsAtom), ...changes })
);
