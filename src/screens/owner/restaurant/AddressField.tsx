import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFieldErrorMessage } from "@/components/form/formContexts";
import { GroupedCard } from "@/components/ui/GroupedCard";
import { ListRow } from "@/components/ui/ListRow";
import { TextField } from "@/components/ui/TextField";

import type { AddressEditor } from "./useAddressEditor";

export function AddressField({ editor }: { editor: AddressEditor }): ReactNode {
  const { t } = useTranslation();
  const error = useFieldErrorMessage("address");
  return (
    <>
      <TextField
        label={t("restaurantEditor.address.label")}
        placeholder={t("restaurantEditor.address.placeholder")}
        icon="location-outline"
        value={editor.address}
        onChangeText={editor.typeAddress}
        error={error}
        hint={editor.hasNoMatch ? t("restaurantEditor.address.noMatch") : undefined}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        returnKeyType="search"
      />
      {editor.suggestions.length > 0 && (
        <GroupedCard isOutlined>
          {editor.suggestions.map((suggestion) => (
            <ListRow
              key={[suggestion.name, suggestion.lat, suggestion.lng].join()}
              icon={suggestion.kind === "address" ? "location-outline" : "business-outline"}
              label={suggestion.name}
              description={suggestion.area ?? undefined}
              trailing={null}
              onPress={() => editor.selectSuggestion(suggestion)}
            />
          ))}
        </GroupedCard>
      )}
    </>
  );
}
