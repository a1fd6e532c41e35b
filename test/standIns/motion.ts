export const motionStandIn = () => ({});
