import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import map from 'lodash/map';

import { undoCommit } from '@/domain/operations/undo-operation';
import { Random } from '@dev/sample-data/random';
import { startStore } from '@test/support/start-store';
import { readStoredData } from '@test/support/stored-data';
import { DEFAULT_TIME_ZONE, setTimeZone } from '@test/support/time-zone';

import {
  convertToModel,
  createModel,
  listExpectedFireTimes,
  listOpenReminders,
  sortModel,
} from './model';
import { drawUserAction } from './user-actions';

const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 1000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIME_ZONES = ['Europe/London', 'America/New_York', 'Asia/Kolkata'];
const MINUTE_MS = 60_000;

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

/** Returns the model that should hold after one action, which may fail or be undone. */
async function runUserAction(app, previousModel, random) {
  const model = cloneDeep(previousModel);
  const { operation, isUndoable } = drawUserAction({ model, random, storedData: app.getData() });
  if (!operation) return previousModel;

  if (random.drawBoolean(0.15)) app.storage.failWrites(random.drawInteger(0, 5));
  const commit = await app.commit(operation).catch(() => undefined);
  app.storage.allowWrites();
  if (!commit) return previousModel;
  if (!isUndoable || random.drawBoolean(0.7)) return model;
  await app.commit(undoCommit(commit));
  return previousModel;
}

async function runEnvironmentEvent(app, model, random) {
  const events = [
    () => app.restart(),
    () => app.setTime(Date.now() + random.drawInteger(-300, 3000) * MINUTE_MS),
    () => app.store.calendar.addEvents(listOpenReminders(model).slice(-1)),
    () => {
      const timeZone = random.drawItem(TIME_ZONES);
      setTimeZone(timeZone);
      app.system.locale = { ...app.system.locale, timeZone };
    },
  ];
  await random.drawItem(events)();
  await app.enterForeground();
}

async function observeApp(app) {
  const data = await readStoredData(app.storage);
  const referencedLeadIds = map([...data.notes, ...data.reminders, ...data.activities], 'leadId');
  return {
    data: convertToModel(data),
    missingLeadIds: difference(referencedLeadIds, map(data.leads, 'id')),
    orphanedEventIds: difference(
      [...app.calendar.events.keys()],
      map(data.reminders, 'calendarEventId'),
    ),
    fireTimes: map(app.notifications.pending, 'fireTime'),
  };
}

test.each([
  ['ios', SEED],
  ['android', SEED + 1],
])(
  `storage and notifications match the model after each of ${STEP_COUNT} random steps on %s`,
  async (platform, seed) => {
    const random = new Random(seed);
    // The run passes the daylight-saving changes of March.
    const app = await startStore({ platform, now: Date.parse('2027-03-01T10:00:00Z') });
    let model = createModel();

    for (let step = 0; step < STEP_COUNT; step++) {
      if (random.drawBoolean(0.2)) await runEnvironmentEvent(app, model, random);
      else model = await runUserAction(app, model, random);

      expect({ step, ...(await observeApp(app)) }).toEqual({
        step,
        data: sortModel(model),
        missingLeadIds: [],
        orphanedEventIds: [],
        fireTimes: listExpectedFireTimes(model, Date.now(), app.notifications.maxPendingCount),
      });
    }
  },
  STEP_COUNT * 300,
);
