export const PickClassScreen = (): null => null;
