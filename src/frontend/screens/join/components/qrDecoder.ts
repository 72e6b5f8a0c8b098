/** Phones decode QR codes themselves. */
export const prepareQrDecoder = (): Promise<unknown> => Promise.resolve();
