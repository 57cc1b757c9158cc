import { render, screen } from '@testing-library/react-native';
import { Select } from './Select';

test("a screen reader can name the platform's picker", () => {
  render(<Select label="Kind" options={[{ value: 'van', label: 'Van' }]} value="van" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Kind')).toBeOnTheScreen();
});
