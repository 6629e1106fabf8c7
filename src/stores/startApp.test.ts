import fc from 'fast-check';

import { expectInvariants } from '../../dev/testing/model/invariants';
import { launchApp, runUntilIdle } from '../../dev/testing/model/simulation';
import { ITEM_TYPES, runStep, SCENARIO_NAMES, stepArbitrary } from '../../dev/testing/model/userActions';
import { buildItem } from '../../dev/testing/records';
import { createTestApp } from '../../dev/testing/testApp';
import { FREE_ITEM_LIMIT } from '../domain/limits';

// For a longer search: MODEL_RUN_COUNT=500 MODEL_SEED=2 npx jest startApp --testTimeout 3600000
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 10);
const SEED = Number(process.env.MODEL_SEED ?? 1);

const BASIC_TYPES = ['t-shirt', 'jeans', 'sneakers'];
const FULL_CLOSET_TYPES = [...ITEM_TYPES, ...ITEM_TYPES, ...ITEM_TYPES].slice(0, FREE_ITEM_LIMIT);

const setupArbitrary = fc.record({
  types: fc.oneof(
    { weight: 5, arbitrary: fc.subarray(ITEM_TYPES).map((types) => [...BASIC_TYPES, ...types]) },
    { weight: 1, arbitrary: fc.constant(FULL_CLOSET_TYPES) },
  ),
  scenario: fc.constantFrom(...SCENARIO_NAMES),
  locationPermission: fc.constantFrom('granted', 'granted', 'denied'),
  apiBehavior: fc.constantFrom('success', 'unavailable'),
});

async function startSimulation({ types, scenario, locationPermission, apiBehavior }) {
  const items = types.map((type, index) => buildItem(`item-${index}`, type));
  const { services } = await createTestApp({ items });
  services.weather.scenario = scenario;
  services.location.permission = locationPermission;
  services.api.behavior = apiBehavior;
  services.notifications.permission = 'granted';
  const app = launchApp(services);
  await runUntilIdle();
  const itemIds = new Set(items.map((item) => item.id));
  return { app, model: { itemIds, savedOutfits: new Map(), wornOutfits: new Map() } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps its invariants through any sequence of user actions', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(setupArbitrary, stepsArbitrary, async (setup, steps) => {
    const simulation = await startSimulation(setup);
    try {
      for (const step of steps) {
        await runStep(simulation, step);
        await expectInvariants(simulation);
      }
    } finally {
      simulation.app.stop();
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true });
});
