import type { Screen } from '../../services/screen';

export const screen: Screen = {};
