export const ForgotPasswordScreen = (): null => null;
