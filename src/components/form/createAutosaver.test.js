import { createAutosaver } from './createAutosaver';

const TYPING_PAUSE_MS = 1000;

let save;
let onError;
let autosaver;

beforeEach(() => {
  jest.useFakeTimers();
  save = jest.fn(async () => {});
  onError = jest.fn();
  autosaver = createAutosaver({ save, onError });
});

afterEach(() => jest.useRealTimers());

async function changeAndPause(options) {
  autosaver.schedule(options);
  await jest.advanceTimersByTimeAsync(TYPING_PAUSE_MS);
}

/** Starts a timed save, and returns the function that makes it fail. */
async function startSlowSave() {
  let rejectSave;
  save.mockReturnValueOnce(
    new Promise((resolve, reject) => {
      rejectSave = reject;
    }),
  );
  await changeAndPause();
  return () => rejectSave(new Error('disk I/O error'));
}

it('saves a burst of changes once', async () => {
  autosaver.schedule();
  autosaver.schedule();
  await changeAndPause();

  expect(save).toHaveBeenCalledTimes(1);
});

it('saves during typing that never pauses', async () => {
  for (let keystroke = 0; keystroke < 10; keystroke += 1) {
    autosaver.schedule();
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(save).toHaveBeenCalled();
});

it('saves at once on flush, and not again on the timer', async () => {
  autosaver.schedule();

  expect(await autosaver.flush()).toBe(true);
  expect(save).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('saves nothing after cancel', async () => {
  autosaver.schedule();

  autosaver.cancel();
  await jest.advanceTimersByTimeAsync(TYPING_PAUSE_MS);
  await autosaver.flush();

  expect(save).not.toHaveBeenCalled();
});

describe('while saves fail', () => {
  beforeEach(() => save.mockRejectedValue(new Error('disk I/O error')));

  it('reports consecutive timed failures once', async () => {
    await changeAndPause();
    await changeAndPause();

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports a failure that follows a success', async () => {
    await changeAndPause();
    save.mockResolvedValueOnce();
    await changeAndPause();
    await changeAndPause();

    expect(onError).toHaveBeenCalledTimes(2);
  });

  it('does not repeat an error that the caller has reported', async () => {
    await changeAndPause({ isErrorReported: true });

    expect(onError).not.toHaveBeenCalled();
  });

  it('retries on flush, and reports that failure too', async () => {
    await changeAndPause();

    expect(await autosaver.flush()).toBe(false);
    expect(onError).toHaveBeenCalledTimes(2);
  });

  it('resolves a flush to false when the save already running fails', async () => {
    const failSave = await startSlowSave();

    const flush = autosaver.flush();
    failSave();

    expect(await flush).toBe(false);
  });

  it('does not retry a save that was cancelled while running', async () => {
    const failSave = await startSlowSave();

    autosaver.cancel();
    failSave();
    await jest.advanceTimersByTimeAsync(TYPING_PAUSE_MS);
    await autosaver.flush();

    expect(save).toHaveBeenCalledTimes(1);
  });
});
