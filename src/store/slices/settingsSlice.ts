import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  type Settings,
} from '../../types/settings';
import { recordTable, type RecordTable } from '../records';

const table = recordTable('settings');

export const settingsReducer = table.reducer;

export const selectSettings = (state: {
  settings: RecordTable<'settings'>;
}): Settings => table.selectById(state, SETTINGS_ID) ?? DEFAULT_SETTINGS;
