import { evaluate as isDeepEqual } from "@tanstack/react-form";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import type { OwnedMenuItem } from "@/api/ownedMenu";
import type { OwnedOffer } from "@/api/ownedOffers";
import type { OwnedRestaurant } from "@/api/ownedRestaurants";
import { DiscountBadge } from "@/components/DiscountBadge";
import { EditorScreen } from "@/components/form/EditorScreen";
import { useAppForm } from "@/components/form/useAppForm";
import { useFormSubmission } from "@/components/form/useFormSubmission";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useOwnedMenuQuery } from "@/hooks/ownedMenu";
import { requestConfirmation } from "@/stores/confirmationStore";
import { getCurrentTime } from "@/utils/clock";
import { calculateDiscountPercent, listOfferErrors } from "@/validation/offer";

import { DailyDishField } from "./DailyDishField";
import { MenuItemField } from "./MenuItemField";
import {
  buildInitialValues,
  buildTemplateValues,
  linkMenuItem,
  type OfferFormValues,
  type OfferSource,
  parseFormValues,
} from "./offerFormValues";
import { OfferPreview } from "./OfferPreview";
import { isEnded, isPublished } from "./offerStates";
import { OfferTemplates } from "./OfferTemplates";
import { QuantityField } from "./QuantityField";
import { changeScheduleType } from "./schedule";
import { ScheduleFields } from "./ScheduleFields";
import { SubmitButtons } from "./SubmitButtons";
import { useSubmitOffer } from "./useSubmitOffer";

const OFFER_TYPES: OwnedOffer["type"][] = ["daily", "last_minute"];

interface OfferFormProps {
  title: string;
  subtitle?: string;
  restaurant: OwnedRestaurant;
  source: OfferSource;
}

export function OfferForm({ title, subtitle, restaurant, source }: OfferFormProps): ReactNode {
  const { t } = useTranslation();
  const [defaultValues] = useState(() => buildInitialValues(source, getCurrentTime()));
  const form = useAppForm({ defaultValues });
  const submission = useFormSubmission(form, (values, action) =>
    listOfferErrors(parseFormValues(values, restaurant.hours, getCurrentTime()), action, getCurrentTime()),
  );
  const submitOffer = useSubmitOffer(submission, restaurant, source);
  const menuItems = useOwnedMenuQuery(restaurant.id).data?.sections.flatMap((section) => section.items);
  const offerPriceRef = useRef<TextInput>(null);
  const [appliedTemplate, setAppliedTemplate] = useState<{ id: string; values: OfferFormValues }>();

  const { values } = submission;
  const offer = parseFormValues(values, restaurant.hours, getCurrentTime());
  const menuItem = menuItems?.find(({ id }) => id === values.menuItemId);
  const discountPercent = calculateDiscountPercent(offer);
  const canPublish = restaurant.status !== "suspended" || isPublished(source.offer);

  function setValues(changes: Partial<OfferFormValues>): void {
    form.reset({ ...form.state.values, ...changes }, { keepDefaultValues: true });
  }

  function changeMenuItem(item: OwnedMenuItem | null): void {
    if (!item) return setValues({ menuItemId: null });
    // The first link of a saved offer names the dish that it already describes.
    const initialDishValues = source.template || defaultValues.menuItemId ? defaultValues : null;
    setValues(linkMenuItem(values, item, appliedTemplate?.values ?? initialDishValues));
    offerPriceRef.current?.focus();
  }

  async function applyTemplate(template: OwnedOffer): Promise<void> {
    const hasOwnInput = submission.hasChanges && !isDeepEqual(values, appliedTemplate?.values);
    if (hasOwnInput && !(await requestConfirmation(t("offerEditor.replaceInput", { returnObjects: true })))) return;
    const isDailyDish = defaultValues.isDailyDish || template.isDailyDish;
    const templateValues = { ...buildTemplateValues(template, getCurrentTime()), isDailyDish };
    setValues(templateValues);
    setAppliedTemplate({ id: template.id, values: templateValues });
  }

  return (
    <EditorScreen
      submission={submission}
      title={title}
      subtitle={subtitle}
      dismissal="close"
      action={
        <OfferPreview offer={offer} imageKey={values.photoKey ?? menuItem?.photoKey ?? null} restaurant={restaurant} />
      }
      footer={
        <SubmitButtons
          isPublished={isPublished(source.offer)}
          canPublish={canPublish}
          pendingAction={submission.pendingAction}
          onSubmit={submitOffer}
        />
      }
    >
      {!canPublish && (
        <Text variant="captionStrong" color="danger">
          {t("offerEditor.suspended")}
        </Text>
      )}
      {isEnded(source.offer) && (
        <Text variant="captionStrong" color="warning">
          {t("offerEditor.ended")}
        </Text>
      )}
      {!(source.offer ?? source.template ?? source.draft) && (
        <OfferTemplates restaurant={restaurant} selectedId={appliedTemplate?.id} onSelect={applyTemplate} />
      )}
      <SegmentedControl
        label={t("offerEditor.type")}
        options={OFFER_TYPES.map((type) => ({ value: type, label: t(`common.offerTypes.${type}`) }))}
        value={values.type}
        onChange={(type) => setValues(changeScheduleType(values, type))}
      />
      <MenuItemField restaurant={restaurant} menuItems={menuItems} value={menuItem} onChange={changeMenuItem} />
      <form.AppField name="title">
        {(field) => <field.LocalizedTextField label={t("offerEditor.title")} />}
      </form.AppField>
      <View style={styles.row}>
        <form.AppField name="originalPriceLek">
          {(field) => (
            <field.PriceField
              label={t("offerEditor.originalPrice")}
              placeholder={t("offerEditor.optional")}
              style={styles.column}
            />
          )}
        </form.AppField>
        <form.AppField name="offerPriceLek">
          {(field) => (
            <field.PriceField
              ref={offerPriceRef}
              label={t("offerEditor.offerPrice")}
              trailing={Boolean(discountPercent) && <DiscountBadge discountPercent={discountPercent} />}
              style={styles.column}
            />
          )}
        </form.AppField>
      </View>
      <ScheduleFields schedule={values} hours={restaurant.hours} onChange={setValues} />
      <form.AppField name="quantity">{() => <QuantityField />}</form.AppField>
      <form.AppField name="isDailyDish">
        {() => <DailyDishField restaurantId={restaurant.id} offerId={source.offer?.id} startsAt={offer.startsAt} />}
      </form.AppField>
      <form.AppField name="description">
        {(field) => <field.LocalizedTextField label={t("offerEditor.description")} multiline />}
      </form.AppField>
      <form.AppField name="photoKey">{(field) => <field.PhotoField key={appliedTemplate?.id} />}</form.AppField>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  column: { flex: 1 },
});
