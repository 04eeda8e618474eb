import { runInTimeSlices } from './runInTimeSlices';

let timeMs = 0;

/** Takes four steps of 5 ms, so two steps fill a slice. */
function* createTask(onStep = () => {}) {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    timeMs += 5;
    onStep();
    yield progress;
  }
  return 'result';
}

beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => timeMs));
afterEach(() => jest.restoreAllMocks());

it('resolves to the return value of the task', async () => {
  expect(await runInTimeSlices(createTask())).toBe('result');
});

it('reports progress once for each slice', async () => {
  const onProgress = jest.fn();

  await runInTimeSlices(createTask(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('stops after the current slice when a timer aborts the signal', async () => {
  const controller = new AbortController();
  const onStep = jest.fn();
  setTimeout(() => controller.abort(), 0);

  const result = await runInTimeSlices(createTask(onStep), { signal: controller.signal });

  expect(result).toBeNull();
  expect(onStep).toHaveBeenCalledTimes(2);
});
