import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';

beforeEach(() => jest.clearAllMocks());

test('announces a failure to a screen reader', () => {
  render(<Banner tone="danger" message="That couldn’t be saved." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That couldn’t be saved.',
  );
});

test('does not announce information', () => {
  render(<Banner message="This time has passed." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
