import { fitText } from '@/domain/photo/fitText';

const fit = (text: string, lines: number) =>
  fitText(text, { width: 100, size: 10, lines }, (line) => line.length);

test('text breaks between words, or between the characters of a script without spaces', () => {
  expect(fit('A year in clothes', 2)).toEqual({ size: 10, lines: ['A year in', 'clothes'] });
  expect(fit('今年いちばんよく着た洋服', 2).lines).toEqual(['今年いちばんよく着た', '洋服']);
});

test('text that is too long is set smaller, and never cut', () => {
  const { size, lines } = fit('Kleiderschrankinhalt', 2);
  expect(lines).toEqual(['Kleiderschrankinhalt']);
  expect(size).toBeLessThanOrEqual(5);
  expect(size).toBeGreaterThan(4.5);
});
