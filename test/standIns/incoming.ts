export const incomingStandIn = () => ({});
