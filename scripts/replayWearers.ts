import { replay } from './harness/replay';
import { WEARERS } from './harness/wearers';

const SEEDS = [101, 102, 103, 104, 105, 106, 107, 108];
const percent = (share: number): string => `${(share * 100).toFixed(1)}%`;

console.log(
  '| Simulated wearer | Next-item offer | Most worn first | Most worn of missing categories |',
);
console.log('| --- | --- | --- | --- |');
for (const wearer of WEARERS) {
  const { offer, mostWorn, mostWornMissing } = replay(wearer, SEEDS);
  console.log(
    `| ${[wearer.name, ...[offer, mostWorn, mostWornMissing].map(percent)].join(' | ')} |`,
  );
}
