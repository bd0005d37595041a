import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
  MAX_REASON_LENGTH,
  reportsApi,
  REPORTS_THAT_HIDE,
  type ReportTarget,
} from "@/core/api/reports";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

const wording = () => ({
  spot: {
    title: t("Report this spot"),
    usualReasons: [t("The plant is gone"), t("Private property"), t("Not safe to eat"), t("Spam")],
  },
  comment: {
    title: t("Report this comment"),
    usualReasons: [t("Abusive"), t("Dangerous advice"), t("Spam")],
  },
  visit: {
    title: t("Report this visit"),
    usualReasons: [t("Offensive photo"), t("Shows a person"), t("Made up")],
  },
  user: {
    title: t("Report this forager"),
    usualReasons: [t("Abusive"), t("Made-up spots"), t("Spam")],
  },
});

type ReportSheetProps = ReportTarget &
  Pick<SheetProps, "isOpen" | "onClose"> & { isGroupSpot?: boolean };

/** The form outlives the sheet, so that a reason survives closing it or a trip through sign-in. */
export function ReportSheet({
  kind,
  id,
  isGroupSpot,
  isOpen,
  onClose,
}: ReportSheetProps): ReactNode {
  const { title, usualReasons } = wording()[kind];
  const form = useForm({
    resolver: zodResolver(reportsApi.createReport.body),
    defaultValues: { reason: "" },
  });
  const typedReason = useWatch({ control: form.control, name: "reason" });
  const report = useApiWrite(reportsApi.createReport, {
    onSuccess: () => {
      form.reset();
      onClose();
      showToast(t("Thank you. Your report has been sent."));
    },
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((body) => report.send({ params: { kind, id }, body }));

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t("Send report")} onPress={submit} isBusy={report.isPending} />}
    >
      <AppText color="softInk">
        {isGroupSpot
          ? t(
              "The group's owner reads your reason, without your name. If {count} members report the spot, it is hidden, and admins then see your reason and name.",
              { count: REPORTS_THAT_HIDE },
            )
          : t("Only admins see your reason and your name.")}
      </AppText>
      <Row wraps role="radiogroup" aria-label={t("Usual reasons")}>
        {usualReasons.map((reason) => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            isChosen={reason === typedReason}
            onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label={t("Reason")}
        countsTo={MAX_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}
