import { inspect, isDeepStrictEqual } from "node:util";

const counts = { passed: 0, failed: 0 };

export function check(name: string, actual: unknown, expected: unknown): void {
  const isRight = isDeepStrictEqual(actual, expected);
  counts[isRight ? "passed" : "failed"]++;
  const show = (value: unknown): string => inspect(value, { depth: 2, maxArrayLength: 10 });
  console.log(
    isRight ? `ok    ${name}` : `FAIL  ${name}: got ${show(actual)}, expected ${show(expected)}`,
  );
}

/** Prints the count, and gives the exit code. */
export function report(): number {
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  return counts.failed === 0 ? 0 : 1;
}
