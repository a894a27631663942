import { scoreOf, trialsOf, type Errors, type Trial } from './harness/heldOutPurchases';
import { SHOPPERS } from './harness/shoppers';

/** The forecast's constants were chosen on seeds below 100. */
const SEEDS = Array.from({ length: 30 }, (_, at) => 101 + at);

const errorText = ({ factor, wears }: Errors): string =>
  `×${factor.toFixed(2)}, ${wears.toFixed(1)}`;

function printRow(name: string, trials: readonly Trial[]): void {
  const { forecast, average, median, coverage, width } = scoreOf(trials);
  const errors = [forecast, average, median].map(errorText);
  const range = [`${Math.round(coverage * 100)}%`, `×${width.toFixed(1)}`];
  console.log(`| ${[name, trials.length, ...errors, ...range].join(' | ')} |`);
}

console.log(
  '| Simulated wearer | Purchases | Forecast | Category average | Category median | In range | Range |',
);
console.log('| --- | --: | --: | --: | --: | --: | --: |');
const all = Object.entries(SHOPPERS).flatMap(([name, live]) => {
  const trials = SEEDS.flatMap((seed) => trialsOf(live(seed)));
  printRow(name, trials);
  return trials;
});
printRow('All', all);
printRow(
  'All, with under half a year of log',
  all.filter(({ daysOfHistory }) => daysOfHistory < 182),
);
