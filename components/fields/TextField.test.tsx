import { render, screen } from '@testing-library/react-native';
import { TextField } from './TextField';

test('a screen reader hears the error with the field', () => {
  render(<TextField label="Name" error="Enter a name." />);

  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Enter a name.');
});
