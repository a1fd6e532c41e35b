import { newSign } from '../../src/sign/newSign';

export const TIME = '2027-01-05T09:30:00.000Z';

export const aSign = (id, fields = {}) => newSign(id, TIME, fields);

export const aDeck = (id, signIds, fields = {}) => ({
  id,
  title: 'Morning panel',
  signIds,
  createdAt: TIME,
  updatedAt: TIME,
  ...fields,
});

export const aLogo = (id, fields = {}) => ({
  id,
  name: 'Ring',
  folder: null,
  fileUri: `logos/${id}.png`,
  width: 1000,
  height: 1000,
  source: 'files',
  createdAt: TIME,
  ...fields,
});
