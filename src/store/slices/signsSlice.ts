import { recordTable } from '../records';

export const {
  reducer: signsReducer,
  selectAll: selectSigns,
  selectById: selectSign,
  selectEntities: selectSignsById,
} = recordTable('signs');
