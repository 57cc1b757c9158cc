import { sizedColumns, stretched } from './fit-columns';

const value = () => '';
const columns = sizedColumns(
  [
    { id: 'name', title: 'Name', width: 200, value },
    { id: 'due', title: 'Due', width: 100, fullWidth: 160, value },
  ],
  1,
);

test.each([
  [250, [200, 80]],
  [300, [200, 100]],
  [340, [200, 140]],
  [400, [230, 170]],
])('spare room goes first to the column whose long values lack it: %i', (room, widths) => {
  expect(stretched(columns, room).map(({ width }) => width)).toEqual(widths);
});
