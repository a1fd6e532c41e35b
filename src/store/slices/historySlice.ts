import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LIMITS } from '../../constants/limits';
import type { SignChanges } from '../../types/sign';

const BURST_PAUSE_MS = 1000;

export type Direction = 'undo' | 'redo';

/** Edits with one key and no pause between them make a single step. */
interface Burst {
  key: string;
  at: number;
}

/** Each step holds the values that taking it puts back on the open sign. */
interface History extends Record<Direction, SignChanges[]> {
  burst?: Burst;
}

type Edit = PayloadAction<{ before: SignChanges; burst?: Burst }>;
type Step = PayloadAction<{ before: SignChanges; direction: Direction }>;

const initialState: History = { undo: [], redo: [] };

const continues = (last?: Burst, next?: Burst) =>
  last && last.key === next?.key && next.at - last.at < BURST_PAUSE_MS;

const slice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    editMade(state, { payload: { before, burst } }: Edit) {
      const begun = continues(state.burst, burst) ? state.undo.pop() : {};
      const undo = [...state.undo, { ...before, ...begun }];
      state.undo = undo.slice(-LIMITS.undoSteps);
      state.redo = [];
      state.burst = burst;
    },
    stepTaken(state, { payload: { before, direction } }: Step) {
      state[direction].pop();
      state[direction === 'undo' ? 'redo' : 'undo'].push(before);
      delete state.burst;
    },
    historyCleared: () => initialState,
  },
  selectors: {
    selectNextStep: (state, direction: Direction) => state[direction].at(-1),
  },
});

export const historyReducer = slice.reducer;
export const { editMade, stepTaken, historyCleared } = slice.actions;
export const { selectNextStep } = slice.selectors;
