export const fontsStandIn = () => ({});
