export const gradientStandIn = () => jest.fn(() => null);
