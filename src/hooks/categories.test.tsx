import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { GRILL, PIZZA } from "@/testing/factories";
import { renderWithProviders } from "@/testing/renderWithProviders";

import { useCategoriesQuery, useSectionCategoryId } from "./categories";

function SectionCategory({ name }) {
  const categoryId = useSectionCategoryId(name);
  return useCategoriesQuery().isSuccess && <Text role="status">{categoryId ?? "none"}</Text>;
}

it.each([
  [{ sq: "PICAT", en: "" }, PIZZA.id],
  [{ sq: "Mish", en: "From the grill" }, GRILL.id],
  [{ sq: "Pije", en: "Drinks" }, "none"],
])("gives the section %j the category %s", async (name, expected) => {
  await renderWithProviders(<SectionCategory name={name} />);

  expect(await screen.findByRole("status")).toHaveTextContent(expected);
});
