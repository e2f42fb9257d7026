import Slider from '@react-native-community/slider';
import { act, screen } from '@testing-library/react-native';
import { MinuteSlider } from '@/shared/ui/MinuteSlider';
import { renderWithProviders } from '../../support/render-with-providers';

const getTrack = () => screen.UNSAFE_getByType(Slider).props;

async function renderSlider(props: { value: number; min: number; max: number; lowerLimit?: number }) {
  const onChange = jest.fn();
  await renderWithProviders(<MinuteSlider label="End" valueText="" onChange={onChange} {...props} />);
  return onChange;
}

test('the thumb is halfway for the middle of a range that does not start at 0', async () => {
  await renderSlider({ value: 2160, min: 1440, max: 2880 });
  expect(getTrack().value).toBe(getTrack().maximumValue / 2);
});

test('every 5-minute start of a day is reachable', async () => {
  const onChange = await renderSlider({ value: 0, min: 0, max: 1435 });
  const { maximumValue, onValueChange } = getTrack();
  for (let position = 0; position <= maximumValue; position++) act(() => onValueChange(position));
  expect([...new Set(onChange.mock.calls.flat())]).toEqual(Array.from({ length: 288 }, (_, index) => index * 5));
});

test('sliding below the lower limit reports the limit', async () => {
  const onChange = await renderSlider({ value: 660, min: 0, max: 1440, lowerLimit: 605 });
  act(() => getTrack().onValueChange(0));
  expect(onChange).toHaveBeenLastCalledWith(605);
});
