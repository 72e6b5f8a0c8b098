import decoderAddress from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's decoder at our own server. Left alone, it would load from a CDN. */
export async function prepareQrDecoder(): Promise<unknown> {
  const { prepareZXingModule } = await import('barcode-detector');
  return prepareZXingModule({
    overrides: { locateFile: () => decoderAddress },
    fireImmediately: true,
  });
}
