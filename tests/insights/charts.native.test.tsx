import { fireEvent, render, screen } from '@testing-library/react-native';

import { CATEGORIES } from '@/domain/item/choices';
import { Curve } from '@/ui/charts/Curve';
import { Donut } from '@/ui/charts/Donut';
import { SERIES } from '@/ui/theme';

const paths = () => screen.root!.queryAll((node) => node.type === 'RNSVGPath');

test('on a phone, a pie is one labelled image with a slice to press for each value', async () => {
  const opened: string[] = [];
  const slices = Object.entries({ black: 3, white: 0, blue: 1 }).map(([key, value]) => ({
    key,
    value,
    fill: key,
    onPress: () => void opened.push(key),
  }));
  await render(<Donut label="Black 75%, Blue 25%" figure="75%" size={160} slices={slices} />);

  expect(screen.getByRole('img', { name: 'Black 75%, Blue 25%' })).toBeOnTheScreen();
  expect(paths().map((path) => path.props.responsible as boolean)).toEqual([true, true]);
  await fireEvent.press(paths()[1]!);
  expect(opened).toEqual(['blue']);
});

test('on a phone, a curve steps down from its first value', async () => {
  await render(
    <Curve
      label="Falling"
      points={[
        [0, 1],
        [1, 0],
      ]}
    />,
  );
  expect(paths()[1]?.props.d).toBe('M2,2L298,2L298,108');
});

test.each(Object.entries(SERIES))(
  'each category has a %s fill that is far from the others',
  (_, fills) => {
    const channels = fills.map((fill) => [...Buffer.from(fill.slice(1), 'hex')]);
    const distances = channels.flatMap((one, index) =>
      channels
        .slice(0, index)
        .map((other) => Math.hypot(...one.map((value, at) => value - other[at]!))),
    );
    expect(fills).toHaveLength(CATEGORIES.length);
    expect(Math.min(...distances)).toBeGreaterThan(65);
  },
);
