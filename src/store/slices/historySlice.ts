export const historyReducer = (state = null): null => state;
