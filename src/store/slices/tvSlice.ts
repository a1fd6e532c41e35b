export const tvReducer = (state = null): null => state;
