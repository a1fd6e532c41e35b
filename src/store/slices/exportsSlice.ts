import { recordTable } from '../records';

export const {
  reducer: exportsReducer,
  selectAll: selectExports,
  selectById: selectExport,
} = recordTable('exports');
