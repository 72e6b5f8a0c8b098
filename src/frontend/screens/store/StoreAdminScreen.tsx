export const StoreAdminScreen = (): null => null;
