import type { Person } from './browser';

/** Taps a button that opens the file picker, and chooses this file in it. */
export async function upload(person: Person, button: string, name: string, content: string | Buffer): Promise<void> {
  const picker = person.page.waitForEvent('filechooser');
  await person.tap(button);
  await (await picker).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
