import { addMinutesToNow, buildOffer, NOW } from "@/testing/factories";

import { buildInitialValues } from "./offerFormValues";

describe("a last-minute draft whose start has passed", () => {
  function buildDraft(endMinutes) {
    const times = { startsAt: addMinutesToNow(-45), endsAt: addMinutesToNow(endMinutes) };
    return buildOffer({ status: "draft", type: "last_minute", ...times });
  }

  it("starts now and keeps a future end", () => {
    const offer = buildDraft(60);

    expect(buildInitialValues({ offer }, NOW)).toMatchObject({ startsAt: null, endsAt: offer.endsAt });
  });

  it("starts now and keeps its duration when its end has passed", () => {
    expect(buildInitialValues({ offer: buildDraft(-15) }, NOW)).toMatchObject({ startsAt: null, endsAt: 30 });
  });
});
