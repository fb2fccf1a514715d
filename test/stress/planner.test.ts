import fc from 'fast-check';
import countBy from 'lodash/countBy';

import { createRandom } from './createRandom';
import { CHANGE_ACTIONS, createSimulation } from './createSimulation';

const SEED = Number(process.env.STRESS_SEED ?? 20270310);
const RUN_COUNT = 20;
const STEP_COUNT = 200;
const MIN_ACTION_COUNT = 50;

describe(`${RUN_COUNT * STEP_COUNT} random actions with seed ${SEED}`, () => {
  const violations = [];
  const actionNames = [];

  beforeAll(async () => {
    for (const generate of fc.sample(fc.gen(), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
    })) {
      const simulation = await createSimulation(createRandom(generate));
      for (let stepIndex = 0; stepIndex < STEP_COUNT && violations.length === 0; stepIndex++) {
        violations.push(...(await simulation.runStep()));
      }
      actionNames.push(...simulation.actionNames);
    }
  });

  it('keep storage, references and occurrences consistent after each one', () => {
    expect(violations).toEqual([]);
  });

  it('cover every kind of action', () => {
    const actionCounts = countBy(actionNames);
    const expectedNames = [
      ...Object.keys(CHANGE_ACTIONS),
      'failWrite',
      'undoChange',
      'importBackup',
      'restartApp',
    ];

    expect(expectedNames.filter((name) => actionCounts[name] >= MIN_ACTION_COUNT)).toEqual(
      expectedNames,
    );
  });
});
