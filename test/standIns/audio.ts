export const audioStandIn = () => ({});
