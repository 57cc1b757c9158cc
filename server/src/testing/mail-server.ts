import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** A mail server that keeps what it is given. `answers` replaces its "250 OK" to a command, or its greeting. */
export async function startMailServer() {
  const box = { letters: [] as string[], answers: {} as Partial<Record<string, string>> };
  const smtp = createServer((socket) => {
    let letter: string | undefined;
    socket.on('error', () => socket.destroy()).write(`${box.answers.greeting ?? '220 Ready'}\r\n`);
    socket.setEncoding('utf8').on('data', (text: string) => {
      if (letter === undefined) {
        if (text.startsWith('DATA')) letter = '';
        const answer = letter === undefined ? (box.answers[text.slice(0, 4)] ?? '250 OK') : '354 Go on';
        return void socket.write(`${answer}\r\n`);
      }
      letter += text;
      if (!letter.endsWith('\r\n.\r\n')) return;
      box.letters.push(letter.replaceAll('=\r\n', '').replaceAll('=3D', '='));
      letter = undefined;
      socket.write('250 Taken\r\n');
    });
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    box,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`,
      MAIL_FROM: 'app@example.org',
      PUBLIC_URL: 'https://app.example.org',
    },
    lettersTo: (email: string) => box.letters.filter((letter) => letter.includes(`To: ${email}`)),
    stop: () => void smtp.close(),
  };
}

export const codeIn = (letter: string): string | undefined => /#code=([\w-]+)/.exec(letter)?.[1];
