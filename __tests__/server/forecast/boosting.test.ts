import { evaluateEnsemble } from '../../../server/forecast/boosting/ensemble';
import { fitEnsemble } from '../../../server/forecast/boosting/fitEnsemble';
import { createRandom } from '../../../server/random';

const OPTIONS = { quantile: 0.5, treeCount: 80, learningRate: 0.3 };

const random = createRandom(7);
const ROWS = Array.from({ length: 3000 }, () => [random(), random()]);
const STEP_TARGETS = ROWS.map(([value]) => (value > 0.5 ? 10 : 0));

test('an ensemble learns a step function', () => {
  const ensemble = fitEnsemble(ROWS, STEP_TARGETS, OPTIONS);
  expect(evaluateEnsemble(ensemble, [0.2, 0.5])).toBeCloseTo(0, 0);
  expect(evaluateEnsemble(ensemble, [0.8, 0.5])).toBeCloseTo(10, 0);
});

test.each([0.1, 0.5, 0.9])('a fraction %d of the targets is below the ensemble for that quantile', (quantile) => {
  const targets = ROWS.map(() => random() * 20);
  const ensemble = fitEnsemble(ROWS, targets, { ...OPTIONS, quantile });
  const belowCount = ROWS.filter((row, index) => targets[index] < evaluateEnsemble(ensemble, row)).length;
  expect(belowCount / ROWS.length).toBeCloseTo(quantile, 1);
});

test('outliers do not move the median', () => {
  const targets = ROWS.map((_, index) => (index % 20 === 0 ? 10_000 : 3));
  expect(evaluateEnsemble(fitEnsemble(ROWS, targets, OPTIONS), [0.5, 0.5])).toBeCloseTo(3, 0);
});

test('a missing value is distinguished from the smallest value', () => {
  const rows = ROWS.map(([value], index) => [index % 3 === 0 ? NaN : value]);
  const targets = rows.map(([value]) => (Number.isNaN(value) ? 8 : 0));
  const ensemble = fitEnsemble(rows, targets, OPTIONS);
  expect(evaluateEnsemble(ensemble, [NaN])).toBeCloseTo(8, 0);
  expect(evaluateEnsemble(ensemble, [-1])).toBeCloseTo(0, 0);
});

test('the same input gives the same ensemble', () => {
  expect(fitEnsemble(ROWS, STEP_TARGETS, OPTIONS)).toEqual(fitEnsemble(ROWS, STEP_TARGETS, OPTIONS));
});

test('an ensemble fitted to no rows predicts 0', () => {
  expect(evaluateEnsemble(fitEnsemble([], [], OPTIONS), [1])).toBe(0);
});
