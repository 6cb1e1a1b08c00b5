import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ReportCreate } from "@/api/reports";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/constants/layout";
import { MAX_DESCRIPTION_LENGTH } from "@/constants/limits";
import { useCreateReportMutation } from "@/hooks/reports";
import { getErrorMessage } from "@/i18n/errorMessages";
import { showToast } from "@/stores/toastStore";

type ReportTarget = Pick<ReportCreate, "targetType" | "targetId">;
type ReportDraft = Partial<Pick<ReportCreate, "reason" | "note">>;

const REASONS: Record<ReportCreate["targetType"], ReportCreate["reason"][]> = {
  restaurant: ["inaccurate", "unavailable", "offensive", "spam", "other"],
  offer: ["inaccurate", "unavailable", "offensive", "spam", "other"],
  chat_message: ["inaccurate", "offensive", "other"],
};

type ReportSheetProps = ReportTarget & Pick<SheetProps, "isOpen" | "onClose">;

/** Requires a signed-in user. An unsent report is restored when the sheet reopens for the same target. */
export function ReportSheet({ isOpen, onClose, targetType, targetId }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draftByTargetId, setDraftByTargetId] = useState<Record<string, ReportDraft>>({});

  function handleSent(): void {
    setDraftByTargetId({});
    onClose();
    showToast({ tone: "success", message: t("report.sent") });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`report.titles.${targetType}`)}>
      <Text color="textMuted">{t(targetType === "chat_message" ? "report.replyNotice" : "report.notice")}</Text>
      <ReportForm
        target={{ targetType, targetId }}
        initialDraft={draftByTargetId[targetId] ?? {}}
        onChange={(draft) => setDraftByTargetId({ [targetId]: draft })}
        onSent={handleSent}
      />
    </Sheet>
  );
}

interface ReportFormProps {
  target: ReportTarget;
  initialDraft: ReportDraft;
  onChange: (draft: ReportDraft) => void;
  onSent: () => void;
}

function ReportForm({ target, initialDraft, onChange, onSent }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const [reportId] = useState(() => randomUUID());
  // Props cross the sheet's portal one render late, which would move the cursor of a controlled input.
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate: createReport, isPending, error } = useCreateReportMutation();
  const { reason, note = "" } = draft;

  function updateDraft(nextDraft: ReportDraft): void {
    setDraft(nextDraft);
    onChange(nextDraft);
  }

  function submitReport(): void {
    setHasSubmitted(true);
    if (reason) createReport({ id: reportId, ...target, reason, note }, { onSuccess: onSent });
  }

  return (
    <>
      <Field label={t("report.reason")} error={hasSubmitted && !reason ? t("report.reasonRequired") : undefined}>
        <View role="radiogroup" aria-label={t("report.reason")} style={styles.reasons}>
          {REASONS[target.targetType].map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`report.reasons.${option}`)}
              isSelected={option === reason}
              onPress={() => updateDraft({ reason: option, note })}
            />
          ))}
        </View>
      </Field>
      <TextField
        isInSheet
        multiline
        numberOfLines={4}
        label={t("report.note")}
        placeholder={t("report.notePlaceholder")}
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={note}
        onChangeText={(text) => updateDraft({ reason, note: text })}
      />
      <Field error={error ? getErrorMessage(error) : undefined}>
        <Button label={t(error ? "common.retry" : "report.send")} isLoading={isPending} onPress={submitReport} />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
