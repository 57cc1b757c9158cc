// RFC 8187 reserves four characters that a URL doesn't.
const asHeaderText = (text: string): string =>
  encodeURIComponent(text).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** Whatever the file holds, a browser only saves it and never runs it. */
export const downloadHeaders = (name: string, mime: string): Record<string, string> => ({
  'content-type': mime,
  'content-disposition': `attachment; filename*=UTF-8''${asHeaderText(name)}`,
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
});
