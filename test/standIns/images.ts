export const imagesStandIn = () => ({});
