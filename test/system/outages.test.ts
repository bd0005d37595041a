import { expect, test } from "vitest";
import { authApi } from "@/core/api/auth";
import { healthApi } from "@/core/api/health";
import { spotsApi } from "@/core/api/spots";
import { startMailbox } from "@/dev/mailbox";
import { apiClient } from "../support/apiClient";
import { realServers } from "../support/realServer";

const rig = realServers();
const TRY_AGAIN = {
  status: 503,
  code: "unavailable",
  message: expect.stringMatching(/try again/i),
};

test.each(["fast", "immediate"])(
  "across a %s restart of PostgreSQL, callers are told to retry and service resumes",
  async (mode) => {
    const { url } = await rig.serve(await rig.installation("PostgreSQL"));
    const forager = await rig.signIn(url, "bramble");
    const spot = await forager.dropSpot();

    // Enough writes that every pooled connection is in a transaction when the database goes.
    const writes = Array.from({ length: 60 }, () =>
      forager.dropSpot().then(
        () => 200,
        (error) => error.status,
      ),
    );
    await writes[0];
    rig.postgres.stop(mode);
    const statuses = await Promise.all(writes);
    const failures = await Promise.all(
      [forager.dropSpot(), apiClient(url).call(healthApi.getHealth)].map((call) =>
        call.catch((error) => error),
      ),
    );
    rig.postgres.start();

    expect(statuses.filter((status) => status !== 200 && status !== 503)).toEqual([]);
    expect(failures).toMatchObject([TRY_AGAIN, TRY_AGAIN]);
    await expect(forager.call(spotsApi.getSpot, { params: spot })).resolves.toMatchObject({
      id: spot.id,
    });
    await expect(
      Promise.all(Array.from({ length: 20 }, () => forager.dropSpot())),
    ).resolves.toHaveLength(20);
  },
);

test("while mail is down a code request says to retry, and it works again by itself", async () => {
  const { url } = await rig.serve(await rig.installation("PostgreSQL"));
  await rig.mailbox.close();
  const request = apiClient(url).call(authApi.requestCode, {
    body: { email: "sloe@plumward.test" },
  });
  await expect(request).rejects.toMatchObject(TRY_AGAIN);
  rig.mailbox = await startMailbox(Number(new URL(rig.mailbox.smtpUrl).port));
  await expect(rig.signIn(url, "sloe")).resolves.toHaveProperty("token");
});
