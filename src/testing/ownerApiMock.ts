import { apiMock } from "./apiMock";
import { buildPage, buildRestaurant } from "./factories";

const STATUSES_BY_STATE = {
  active: ["active"],
  scheduled: ["scheduled"],
  draft: ["draft"],
  ended: ["expired", "withdrawn"],
};

/** Answers an owner's reads. Each response reflects the current contents of `offers`. */
export function mockOwnerReads({ restaurants = [buildRestaurant()], offers = [], menuItems = [] } = {}) {
  apiMock.onGet("/me/restaurants").reply(200, restaurants);

  for (const { id } of restaurants) {
    const listOffers = (state) =>
      offers.filter(
        (offer) => offer.restaurantId === id && (!state || STATUSES_BY_STATE[state].includes(offer.status)),
      );
    const countOffers = () =>
      Object.fromEntries(Object.keys(STATUSES_BY_STATE).map((state) => [state, listOffers(state).length]));
    const section = { id: "section-1", name: { sq: "Pica", en: "Pizza" }, position: 0, items: menuItems };

    apiMock.onGet(`/me/restaurants/${id}/offers`).reply(({ params }) => [200, buildPage(listOffers(params.state))]);
    apiMock.onGet(`/me/restaurants/${id}/offer-counts`).reply(() => [200, countOffers()]);
    apiMock
      .onGet(`/me/restaurants/${id}/daily-dishes`)
      .reply(() => [200, listOffers().filter((offer) => offer.isDailyDish)]);
    apiMock.onGet(`/me/restaurants/${id}/menu`).reply(200, { restaurantId: id, sections: [section] });
  }
}
