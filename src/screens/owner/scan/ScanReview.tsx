import { StackActions, useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Scan } from "@/api/scans";
import { EditorScreen } from "@/components/form/EditorScreen";
import { useAppForm } from "@/components/form/useAppForm";
import { useFormSubmission } from "@/components/form/useFormSubmission";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { Illustration } from "@/components/ui/Illustration";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { radii, spacing } from "@/constants/layout";
import { createStylesHook } from "@/contexts/ThemeContext";
import { useSaveScanItemsMutation } from "@/hooks/scans";
import { confirmDiscard, useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { showToast } from "@/stores/toastStore";

import {
  applyRowChanges,
  buildReviewRow,
  listReviewedItems,
  listReviewErrors,
  type ReviewRowChanges,
} from "./reviewRows";
import { ReviewRowView } from "./ReviewRowView";

export function ScanReview({ scan, onRescan }: { scan: Scan; onRescan: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveMutation = useSaveScanItemsMutation(scan.id);
  const [defaultValues] = useState(() => ({ rows: scan.items.map(buildReviewRow) }));
  const form = useAppForm({ defaultValues });
  const submission = useFormSubmission(form, (values) => listReviewErrors(values.rows));
  // Leaving loses the scan even when no row was edited.
  const allowLeaving = useDiscardGuard(true);
  const { rows } = submission.values;
  const selectedCount = rows.filter((row) => row.isSelected).length;
  const areAllSelected = selectedCount === rows.length;
  const errorCodeByField = new Map(submission.errors.map(({ field, code }) => [field, code]));

  const updateRow = useCallback(
    (itemId: string, changes: ReviewRowChanges) =>
      form.setFieldValue("rows", (current) =>
        current.map((row) => (row.item.id === itemId ? applyRowChanges(row, changes) : row)),
      ),
    [form],
  );

  function toggleAllRows(): void {
    form.setFieldValue("rows", (current) => current.map((row) => ({ ...row, isSelected: !areAllSelected })));
  }

  async function requestRescan(): Promise<void> {
    if (!submission.hasChanges || (await confirmDiscard())) onRescan();
  }

  function saveDrafts(): void {
    submission.submit("draft", async (values) => {
      const items = listReviewedItems(values.rows);
      await saveMutation.mutateAsync(items);
      showToast({ tone: "success", message: t("scan.review.saved", { count: items.length }) });
      allowLeaving();
      if (navigation.isFocused())
        navigation.dispatch(StackActions.popTo("MenuEditor", { restaurantId: scan.restaurantId }));
    });
  }

  const toggleLink = (
    <TextLink label={t(areAllSelected ? "scan.review.selectNone" : "scan.review.selectAll")} onPress={toggleAllRows} />
  );

  return (
    <EditorScreen
      submission={submission}
      title={t("scan.review.title")}
      action={
        <TextLink
          label={t("scan.review.rescan")}
          disabled={saveMutation.isPending}
          onPress={() => void requestRescan()}
        />
      }
      footer={
        <Button
          label={selectedCount > 0 ? t("scan.review.save", { count: selectedCount }) : t("scan.review.nothingSelected")}
          isExpanded
          isLoading={submission.pendingAction !== null}
          disabled={!isOnline || selectedCount === 0}
          onPress={saveDrafts}
        />
      }
    >
      <ReviewSummary itemCount={rows.length} />
      <View>
        {rows.map((row, index) => (
          <Fragment key={row.item.id}>
            {row.item.section === rows[index - 1]?.item.section ? (
              <Divider />
            ) : (
              <SectionHeader
                title={row.item.section || t("scan.review.untitledSection")}
                action={index === 0 && toggleLink}
              />
            )}
            <ReviewRowView
              row={row}
              nameErrorCode={errorCodeByField.get(`${row.item.id}.name`)}
              priceErrorCode={errorCodeByField.get(`${row.item.id}.priceLek`)}
              onChange={updateRow}
            />
          </Fragment>
        ))}
      </View>
    </EditorScreen>
  );
}

function ReviewSummary({ itemCount }: { itemCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <Illustration name="menu" size={48} />
      <View style={styles.summaryText}>
        <Text variant="heading">{t("scan.review.found", { count: itemCount })}</Text>
        <Text variant="caption" color="textMuted">
          {t("scan.review.instructions")}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  summaryText: { flex: 1 },
}));
