export const incomingReducer = (state = null): null => state;
