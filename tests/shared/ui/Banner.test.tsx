import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/shared/ui/Banner';

beforeEach(() => jest.clearAllMocks());

test('an error is spoken when it appears', () => {
  render(<Banner isError message="Overlaps with Work" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Overlaps with Work');
});

test('a note does not interrupt the screen reader', () => {
  render(<Banner message="3 days left" />);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
