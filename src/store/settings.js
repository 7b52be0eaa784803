import { SCHEMA_VERSION } from '../rules/records';
import { dataReplaced, recordsChanged } from './changes';

// { weekStart: 'mon' | 'sun', lastBackupAt: instant | null, schemaVersion }

export const DEFAULT_SETTINGS = {
  weekStart: 'mon',
  lastBackupAt: null,
  schemaVersion: SCHEMA_VERSION,
};

export function settingsRecord(settings = DEFAULT_SETTINGS, action) {
  if (dataReplaced.match(action)) return action.payload.settings ?? DEFAULT_SETTINGS;
  const change = recordsChanged.match(action) && action.payload.settings;
  return change ? { ...settings, ...change } : settings;
}

export const selectWeekStart = (state) => state.settings.weekStart;
export const selectLastBackupAt = (state) => state.settings.lastBackupAt;
