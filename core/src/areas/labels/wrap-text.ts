/**
 * Breaks text into lines that fit: at a space where there is one, and otherwise between any two letters.
 * What is left after the last line becomes an ellipsis.
 */
export function wrapText(letters: readonly string[], fits: (line: string) => boolean, mostLines: number): string[] {
  const lines: string[] = [];
  const between = (start: number, end: number) => letters.slice(start, end).join('').trim();
  for (let start = 0; between(start, letters.length) !== '' && lines.length < mostLines;) {
    const rest = between(start, letters.length);
    if (fits(rest)) return [...lines, rest];
    const ending = lines.length === mostLines - 1 ? '…' : '';
    let end = start + 1;
    while (fits(between(start, end + 1) + ending)) end++;
    const space = letters.lastIndexOf(' ', end);
    if (!ending && space > start) end = space;
    lines.push(between(start, end) + ending);
    start = end;
  }
  return lines;
}
