import { recordTable } from '../records';

export const {
  reducer: logosReducer,
  selectAll: selectLogos,
  selectById: selectLogo,
  selectEntities: selectLogosById,
} = recordTable('logos');
