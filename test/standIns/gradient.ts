export const gradientStandIn = () => ({});
