import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 8];

/** Writes a one-frame Y4M video of a QR code, for `launchBrowser`, and gives its path. */
export function qrVideo(text: string): string {
  const { modules } = QRCode.create(text);
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  const [left, top] = [WIDTH, HEIGHT].map((side) => (side - modules.size * MODULE) / 2);
  for (let y = 0; y < modules.size * MODULE; y++) {
    for (let x = 0; x < modules.size * MODULE; x++) {
      if (modules.get(Math.floor(y / MODULE), Math.floor(x / MODULE))) luma[(top + y) * WIDTH + left + x] = 16;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const file = join(mkdtempSync(join(tmpdir(), 'qr-video-')), 'code.y4m');
  writeFileSync(file, Buffer.concat([header, luma, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
  return file;
}
