import fc from "fast-check";
import { test } from "vitest";
import { serverPerTest } from "@/test/support/serverPerTest";
import { appCode } from "./appCode";
import { History } from "./History";
import { TestDevice } from "./TestDevice";

const server = serverPerTest();
const code = await appCode("browser");
let historyCount = 0;

async function newHistory() {
  const foragers = [await server.forager(), await server.forager()];
  const place = { lat: 48, lng: historyCount++ / 10 };
  return new History(new TestDevice(code, server.url), server.db, foragers, place).begin();
}

const pick = (list, choice) => list[choice % list.length];
const otherAudience = ({ visibility }) => ({
  visibility: visibility === "public" ? "private" : "public",
});
const otherYield = (shown) => ({ yield: shown.yield === "large" ? "small" : "large" });
const CHANGES = [
  otherAudience,
  otherAudience,
  otherYield,
  ({ description }) => ({ description: `${description}, again` }),
  (shown) => ({ ...otherYield(shown), photos: [] }),
];

function onASpot(act) {
  return (history: History, tab, choice) => {
    // The newest are the likeliest to be waiting still.
    const id = pick(history.ownSpotIds(tab).slice(-2), choice);
    return id ? act(history, tab, id, pick(CHANGES, choice)) : ACTS.add(history, tab, choice);
  };
}

function edit(history: History, tab, id, change) {
  history.openEdit(tab, id, change);
  return history.finishDialog(tab);
}

const ACTS = {
  add: (history, tab, choice) =>
    history.addSpot(tab, pick(["public", "private", undefined], choice), choice % 4 === 0),
  edit: onASpot(edit),
  openEdit: onASpot((history, tab, id, change) => history.openEdit(tab, id, change)),
  askToDelete: onASpot((history, tab, id) => history.askToDelete(tab, id)),
  editElsewhere: onASpot((history, _tab, id) => history.makePrivateElsewhere(id)),
  finishDialog: (history, tab) => history.finishDialog(history.dialogs[tab] ? tab : 1 - tab),
  retry: (history, tab) => history.tabs[tab].retryAll(),
  look: (history, tab) => history.look(tab),
  restart: (history, tab) => history.restart(tab),
  changeAccount: (history, tab) => history.changeAccount(tab),
};

const steps = fc.array(
  fc.record({
    act: fc.constantFrom("add", "edit", "edit", "finishDialog", ...Object.keys(ACTS)),
    tab: fc.nat(1),
    choice: fc.nat(59),
    link: fc.constantFrom("up", "down", "down", "loses replies", "refuses"),
    syncingTab: fc.constantFrom(null, null, null, null, 0, 1),
  }),
  { minLength: 20, maxLength: 20 },
);

test("through edits, restarts, two tabs, lost replies and changes of account, the server ends with each user's last choices", async () => {
  const live = async (acts) => {
    const history = await newHistory();
    for (const { act, tab, choice, link, syncingTab } of acts)
      await history.step(() => ACTS[act](history, tab, choice), link, syncingTab);
    await history.expectServerToHoldLastChoices();
  };
  await fc.assert(fc.asyncProperty(steps, live), {
    seed: 20270108,
    numRuns: 15,
    unbiased: true,
    endOnFailure: true,
  });
});

/** Each begins with a spot of that audience, saved over that link. */
const KNOWN_HISTORIES = {
  "a private spot is followed by another after a restart": [
    "private",
    "up",
    async (history) => {
      await history.step(() => history.restart(0));
      await history.step(() => history.addSpot(0));
    },
  ],
  "its yield is changed in a form opened before it was made private elsewhere": [
    "public",
    "up",
    async (history, id) => {
      await history.step(() => history.openEdit(0, id, otherYield));
      await history.step(() => history.makePrivateElsewhere(id));
      await history.step(() => history.finishDialog(0));
    },
  ],
  "it syncs behind the question whether to delete it": [
    "public",
    "down",
    async (history, id) => {
      await history.step(() => history.askToDelete(0, id), "up", 0);
      await history.step(() => history.finishDialog(0));
    },
  ],
  "the signal returns while its form is open on Private": [
    "public",
    "down",
    async (history, id) => {
      await history.step(() => history.openEdit(0, id, otherAudience), "down");
      await history.step(() => [0, 1].forEach((tab) => history.look(tab)));
      await history.step(() => history.finishDialog(0));
    },
  ],
  "an edit that makes it public and drops its photo is refused": [
    "private",
    "down",
    (history, id) =>
      history.step(
        () => edit(history, 0, id, () => ({ visibility: "public", photos: [] })),
        "refuses",
      ),
  ],
  "an edit that drops the photo of a synced spot is refused": [
    "public",
    "up",
    (history, id) => history.step(() => edit(history, 0, id, CHANGES.at(-1)), "refuses"),
  ],
  "a second tab makes it private while it waits": [
    "public",
    "down",
    async (history, id) => {
      await history.step(() => history.restart(1), "down");
      await history.step(() => edit(history, 1, id, otherAudience), "down");
      await history.step(() => history.look(0));
    },
  ],
};

test.each(Object.entries(KNOWN_HISTORIES))(
  "the last choice holds when %s",
  async (_, [visibility, link, live]) => {
    const history = await newHistory();
    await live(history, await history.step(() => history.addSpot(0, visibility, true), link));
    await history.expectServerToHoldLastChoices();
  },
);
