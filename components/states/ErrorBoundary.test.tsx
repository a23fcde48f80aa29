import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { allowConsoleError } from '../../test/consoleErrors';
import { ErrorBoundary } from './ErrorBoundary';

let shouldThrow;

function Content() {
  if (shouldThrow) throw new Error('render failed');
  return <Text>Content</Text>;
}

beforeEach(() => {
  allowConsoleError(/render failed/);
  shouldThrow = true;
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );
});

test('a render error shows a message instead of the content', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('the button renders the content again', async () => {
  shouldThrow = false;

  await userEvent.press(screen.getByRole('button', { name: 'Back to the studio' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
