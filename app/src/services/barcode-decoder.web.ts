const overrides = { locateFile: () => '/vendor/zxing_reader.wasm' };

/** Points the decoder at our own copy. By default it would fetch one from a CDN, and fail offline. */
export async function prepareDecoder(): Promise<void> {
  (await import('barcode-detector')).prepareZXingModule({ overrides });
}
