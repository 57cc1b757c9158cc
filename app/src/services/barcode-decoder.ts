/** A phone decodes barcodes by itself. */
export const prepareDecoder = async (): Promise<void> => undefined;
