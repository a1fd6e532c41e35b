export const shareStandIn = () => ({});
