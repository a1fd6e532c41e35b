export const tvStandIn = () => ({});
