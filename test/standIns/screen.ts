export const screenStandIn = () => ({});
