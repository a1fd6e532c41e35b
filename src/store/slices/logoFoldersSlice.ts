import { recordTable } from '../records';

export const {
  reducer: logoFoldersReducer,
  selectAll: selectLogoFolders,
  selectById: selectLogoFolder,
  selectEntities: selectLogoFoldersById,
} = recordTable('logoFolders');
