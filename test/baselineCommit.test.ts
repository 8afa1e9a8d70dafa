import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { baselineCommit, git } from '@bench/frame/baselineCommit';

const folder = mkdtempSync(join(tmpdir(), 'baseline-'));
const [full, shallow] = [join(folder, 'full'), join(folder, 'shallow')];
const inFull = (...args) => git('-C', full, '-c', 'user.name=Test', '-c', 'user.email=', ...args);

beforeAll(() => {
  mkdirSync(join(full, 'bench/frame'), { recursive: true });
  inFull('init', '--quiet');
  for (const file of ['earlier.ts', 'bench/frame/baseline.ts', 'later.ts']) {
    writeFileSync(join(full, file), '');
    inFull('add', file);
    inFull('commit', '--no-gpg-sign', '--message', file);
  }
  git('clone', '--quiet', '--no-local', '--depth=1', full, shallow);
});
afterAll(() => rmSync(folder, { recursive: true }));

test("the frame's baseline is the commit that last changed its file", () => {
  expect(baselineCommit(full)).toBe(inFull('rev-parse', '--short', 'HEAD~'));
});

test('a shallow clone is refused, with the way to mend it', () => {
  expect(() => baselineCommit(shallow)).toThrow('git fetch --unshallow');
});
