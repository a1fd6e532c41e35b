export const pictureStandIn = () => ({});
