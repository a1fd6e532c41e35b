export const printStandIn = () => ({});
