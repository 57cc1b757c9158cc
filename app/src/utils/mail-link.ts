export const mailLink = (address: string): string => `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
