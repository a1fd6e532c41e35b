export const downloadStandIn = () => ({});
