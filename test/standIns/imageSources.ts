export const imageSourcesStandIn = () => ({});
