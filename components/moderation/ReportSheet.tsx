import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { MAX_REASON_LENGTH, reportsApi, type ReportTarget } from "@/core/api/reports";
import { useApiWrite } from "@/hooks/use-api-write";
import { showFormFailure } from "@/lib/feedback/failures";
import { showToast } from "@/lib/feedback/toast";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { Sheet, type SheetProps } from "../ui/Sheet";
import { TextField } from "../ui/TextField";

const WORDING = {
  spot: {
    title: "Report this spot",
    usualReasons: ["The plant is gone", "Private property", "Not safe to eat", "Spam"],
  },
  comment: { title: "Report this comment", usualReasons: ["Abusive", "Dangerous advice", "Spam"] },
  user: { title: "Report this forager", usualReasons: ["Abusive", "Made-up spots", "Spam"] },
};

type ReportSheetProps = ReportTarget & Pick<SheetProps, "isOpen" | "onClose">;

/** The form outlives the sheet, so that a reason survives closing it or a trip through sign-in. */
export function ReportSheet({ kind, id, isOpen, onClose }: ReportSheetProps): ReactNode {
  const { title, usualReasons } = WORDING[kind];
  const form = useForm({
    resolver: zodResolver(reportsApi.createReport.body),
    defaultValues: { reason: "" },
  });
  const typedReason = useWatch({ control: form.control, name: "reason" });
  const report = useApiWrite(reportsApi.createReport, {
    onSuccess: () => {
      form.reset();
      onClose();
      showToast("Thank you. Your report has been sent.");
    },
    onError: (error) => showFormFailure(form, error),
  });
  const submit = form.handleSubmit((body) => report.send({ params: { kind, id }, body }));

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Send report" onPress={submit} isBusy={report.isPending} />}
    >
      <AppText color="softInk">Only admins read your reason, and nobody sees your name.</AppText>
      <Row wraps role="radiogroup" aria-label="Usual reasons">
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
        label="Reason"
        countsTo={MAX_REASON_LENGTH}
        multiline
      />
    </Sheet>
  );
}
