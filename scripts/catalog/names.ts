import { CATALOG_COUNTS } from '@/constants/catalog';

import type { ListedName } from './stellarium';

const IAU_REFERENCES = [4, 6, 12, 36];
const ENDS_IN_ROMAN_NUMERAL = / [IVX]+$/;
const CURRENT_SPELLINGS = new Map([
  [3179, 'Schedar'],
  [33856, 'Nganurganity'],
  [69974, 'Khambalia'],
  [72622, 'Zubenelgenubi'],
]);

function isIauName({ references }: ListedName): boolean {
  return references.some((reference) => IAU_REFERENCES.includes(reference));
}

/** Every IAU name, then the best attested of the others. `hips` is brightest first. */
export function chooseNames(hips: number[], listed: ListedName[]): Map<number, string> {
  const names = new Map<number, string>();
  const others: ListedName[] = [];
  for (const hip of hips) {
    const own = listed.filter((entry) => entry.hip === hip);
    const official = own.find(isIauName);
    if (official) names.set(hip, CURRENT_SPELLINGS.get(hip) ?? official.name);
    else if (own[0]) others.push(own[0]);
  }

  const wellAttested = others.filter(({ references }) => references.length >= 2);
  const rest = others.filter(({ references }) => references.length < 2);
  for (const { hip, name } of [...wellAttested, ...rest]) {
    if (names.size === CATALOG_COUNTS.named) break;
    const isUsable = !ENDS_IN_ROMAN_NUMERAL.test(name) && ![...names.values()].includes(name);
    if (isUsable) names.set(hip, CURRENT_SPELLINGS.get(hip) ?? name);
  }
  return names;
}
