// Arranges test data through the real API.
import { randomUUID } from "node:crypto";

import { moveNorth } from "./geography";

export class ApiClient {
  constructor(
    private readonly server,
    readonly tokens = null,
  ) {}

  async send(method, path, body = undefined) {
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(this.tokens && { Authorization: `Bearer ${this.tokens.accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }

  addMinutesToNow(minutes) {
    return new Date(this.server.getTime().getTime() + minutes * 60_000).toISOString();
  }

  async readEmailedCode(email) {
    const [latestEmail] = await this.send("GET", `/dev/emails?to=${encodeURIComponent(email)}`);
    return latestEmail.text.match(/\d{6}/)[0];
  }

  /** Returns a client for the account of `email`. */
  async signIn(email = `${randomUUID()}@example.com`) {
    await this.send("POST", "/auth/codes", { email, language: "en" });
    const tokens = await this.send("POST", "/auth/tokens", { email, code: await this.readEmailedCode(email) });
    return new ApiClient(this.server, tokens);
  }

  async signInAsOwner(email = undefined) {
    const owner = await this.signIn(email);
    await owner.send("PATCH", "/me", { role: "owner" });
    return owner;
  }

  async getCategoryId(slug) {
    const categories = await this.send("GET", "/categories");
    return categories.find((category) => category.slug === slug).id;
  }

  async createRestaurant(overrides = {}) {
    return this.send("POST", "/restaurants", {
      name: "Piceri Vatra",
      categoryIds: [await this.getCategoryId("pizza")],
      address: "Rruga Pjetër Bogdani 12, Tiranë",
      ...moveNorth(0.3),
      ...overrides,
    });
  }

  createOffer(restaurant, overrides = {}) {
    return this.send("POST", "/offers", {
      restaurantId: restaurant.id,
      title: { sq: "Pica Margarita", en: "Pizza Margherita" },
      type: "daily",
      originalPriceLek: 1000,
      offerPriceLek: 700,
      startsAt: this.addMinutesToNow(-1),
      endsAt: this.addMinutesToNow(120),
      ...overrides,
    });
  }

  async publishOffer(restaurant, overrides = {}) {
    const offer = await this.createOffer(restaurant, overrides);
    return this.send("POST", `/offers/${offer.id}/publish`);
  }

  async createMenuItem(restaurant, overrides = {}) {
    const menu = await this.send("GET", `/me/restaurants/${restaurant.id}/menu`);
    return this.send("POST", "/menu-items", {
      sectionId: menu.sections[0].id,
      name: { sq: "Margarita", en: "Margherita" },
      priceLek: 700,
      ...overrides,
    });
  }

  async publishMenuItem(restaurant, overrides = {}) {
    const menuItem = await this.createMenuItem(restaurant, overrides);
    return this.send("POST", `/menu-items/${menuItem.id}/publish`);
  }
}
