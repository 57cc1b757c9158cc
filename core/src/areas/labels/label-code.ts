import QRCode from 'qrcode';

const QUIET_MODULES = 4;

/** A QR code as the dark bars of its rows, in a square of `modules` a side that includes the quiet zone. */
export function labelCode(qrValue: string) {
  const grid = QRCode.create(qrValue).modules;
  const bars: { row: number; column: number; length: number }[] = [];
  for (let row = 0; row < grid.size; row++) {
    for (let column = 0, length = 0; column <= grid.size; column++) {
      if (column < grid.size && grid.get(row, column)) length++;
      else if (length > 0) {
        bars.push({ row: row + QUIET_MODULES, column: column - length + QUIET_MODULES, length });
        length = 0;
      }
    }
  }
  return { modules: grid.size + 2 * QUIET_MODULES, bars };
}
