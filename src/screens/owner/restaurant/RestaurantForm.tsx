import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Category } from "@/api/categories";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { EditorScreen } from "@/components/form/EditorScreen";
import { useAppForm } from "@/components/form/useAppForm";
import { useFormSubmission } from "@/components/form/useFormSubmission";
import { Button } from "@/components/ui/Button";
import { useSaveRestaurantMutation } from "@/hooks/ownedRestaurants";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showToast } from "@/stores/toastStore";
import { listRestaurantErrors } from "@/validation/restaurant";

import { AddressField } from "./AddressField";
import { CategoriesField } from "./CategoriesField";
import { HoursField } from "./HoursField";
import { PinPicker } from "./PinPicker";
import { PinPreview } from "./PinPreview";
import { buildRestaurantFields, buildRestaurantFormValues, type RestaurantFormValues } from "./restaurantFormValues";
import { useAddressEditor } from "./useAddressEditor";
import { VisibilityCard } from "./VisibilityCard";

interface RestaurantFormProps {
  /** Absent for a new restaurant. */
  restaurant: OwnedRestaurant | undefined;
  categories: Category[];
}

export function RestaurantForm({ restaurant, categories }: RestaurantFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [id] = useState(() => restaurant?.id ?? randomUUID());
  const [defaultValues] = useState(() => buildRestaurantFormValues(restaurant));
  const saveMutation = useSaveRestaurantMutation(id, restaurant && buildRestaurantFields(defaultValues));
  const form = useAppForm({ defaultValues });
  const submission = useFormSubmission(form, listRestaurantErrors);
  const allowLeaving = useDiscardGuard(submission.hasChanges);
  const addressEditor = useAddressEditor(submission.values, ({ address, coordinates }) => {
    form.setFieldValue("address", address);
    form.setFieldValue("coordinates", coordinates);
  });
  const [categoryId] = submission.values.categoryIds;

  async function saveRestaurant(values: RestaurantFormValues): Promise<void> {
    await saveMutation.mutateAsync(buildRestaurantFields(values));
    showToast({ tone: "success", message: t(restaurant ? "restaurantEditor.saved" : "restaurantEditor.created") });
    allowLeaving();
    if (!navigation.isFocused()) return;
    navigation.dispatch(restaurant ? StackActions.pop() : StackActions.popTo("OwnerDashboard", { restaurantId: id }));
  }

  return (
    <>
      <View aria-hidden={addressEditor.isPickerOpen} style={styles.form}>
        <EditorScreen
          submission={submission}
          hasSuggestions={addressEditor.suggestions.length > 0}
          title={t(restaurant ? "restaurantEditor.title" : "restaurantEditor.newTitle")}
          footer={
            <Button
              label={t(restaurant ? "common.save" : "restaurantEditor.create")}
              isExpanded
              isLoading={submission.pendingAction !== null}
              disabled={!isOnline}
              onPress={() => submission.submit("publish", saveRestaurant)}
            />
          }
        >
          <form.AppField name="coverKey">{(field) => <field.PhotoField kind="cover" />}</form.AppField>
          <form.AppField name="name">
            {(field) => (
              <field.TextField
                label={t("restaurantEditor.name")}
                autoCapitalize="words"
                autoCorrect={false}
                textContentType="organizationName"
              />
            )}
          </form.AppField>
          <form.AppField name="categoryIds">{() => <CategoriesField categories={categories} />}</form.AppField>
          <AddressField editor={addressEditor} />
          <PinPreview editor={addressEditor} categoryId={categoryId} />
          <form.AppField name="hours">{() => <HoursField />}</form.AppField>
          <form.AppField name="phone">
            {(field) => <field.TextField label={t("restaurantEditor.phone")} inputMode="tel" autoComplete="tel" />}
          </form.AppField>
          <form.AppField name="description">
            {(field) => <field.LocalizedTextField label={t("restaurantEditor.description")} multiline />}
          </form.AppField>
          {restaurant && <VisibilityCard restaurant={restaurant} />}
        </EditorScreen>
      </View>
      {addressEditor.isPickerOpen && <PinPicker editor={addressEditor} categoryId={categoryId} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
