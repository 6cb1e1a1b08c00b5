import { randomUUID } from "node:crypto";

import { apiMock } from "./apiMock";
import { addMinutesToNow, buildMenuItem, buildOffer, buildPage, buildRestaurant, NOW } from "./factories";

const DRAFT_CARD = {
  restaurant: buildRestaurant(),
  imageKey: null,
  isSaved: false,
  fieldErrors: [],
  state: "proposed",
};

export function buildChatMessage(overrides = {}) {
  return {
    id: randomUUID(),
    role: "assistant",
    text: "Here you go.",
    draftAction: null,
    offers: [],
    menuItems: [],
    createdAt: NOW.toISOString(),
    ...overrides,
  };
}

export function buildOfferDraft({ payload = {}, ...overrides } = {}) {
  const schedule = { startsAt: null, endsAt: addMinutesToNow(180), durationMinutes: null };
  return {
    ...DRAFT_CARD,
    kind: "offer",
    discountPercent: 30,
    payload: buildOffer({ ...schedule, ...payload }),
    ...overrides,
  };
}

export function buildMenuItemDraft() {
  return { ...DRAFT_CARD, kind: "menu_item", payload: buildMenuItem({ sectionName: { sq: "Pica", en: "Pizza" } }) };
}

/** Serves a thread that starts as `messages`, newest first. Returns the function that stores a sent message. */
export function mockChatRoutes(messages = []) {
  let thread = structuredClone(messages);

  function storeExchange({ id, text }) {
    const exchange = { message: buildChatMessage({ id, role: "user", text }), reply: buildChatMessage() };
    thread = [exchange.reply, exchange.message, ...thread];
    return exchange;
  }

  apiMock.onGet("/chat").reply(() => [200, buildPage(thread)]);
  apiMock.onPost("/chat").reply(({ data }) => [201, storeExchange(JSON.parse(data))]);
  apiMock.onDelete("/chat").reply(() => {
    thread = [];
    return [204];
  });
  for (const message of thread) {
    for (const [action, state] of Object.entries({ confirm: "confirmed", discard: "discarded" })) {
      apiMock.onPost(`/chat/${message.id}/${action}`).reply(() => {
        message.draftAction.state = state;
        return [200, message];
      });
    }
  }
  return storeExchange;
}
