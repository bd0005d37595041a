import { useState, type ReactNode } from "react";
import { collectionsApi, type Collection } from "@/core/api/collections";
import { t } from "@/core/i18n";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { askToDelete } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { goBack } from "@/lib/navigation";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { CollectionSheet } from "./CollectionSheet";

export function CollectionMenu({ collection }: { collection: Collection }): ReactNode {
  const isOffline = useIsOffline();
  const [shown, setShown] = useState<"menu" | "form" | null>(null);
  const close = (): void => setShown(null);
  const deletion = useApiWrite(collectionsApi.deleteCollection, {
    onSuccess: () => {
      goBack();
      showToast(t("Collection deleted"));
    },
  });
  const deleteIfSure = async (): Promise<void> => {
    const isSure = await askToDelete(
      t("Delete this collection?"),
      t("“{name}” will be gone for good. Its spots stay on the map.", {
        name: collection.name,
      }),
    );
    if (isSure) deletion.send({ params: { id: collection.id } });
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("Collection menu")}
        disabled={isOffline || deletion.isPending}
        onPress={() => setShown("menu")}
      />
      <MenuSheet
        title={collection.name}
        isOpen={shown === "menu"}
        onClose={close}
        actions={[
          {
            icon: "create-outline",
            title: t("Name and visibility"),
            onPress: () => setShown("form"),
          },
          {
            icon: "trash-outline",
            title: t("Delete collection"),
            isDestructive: true,
            onPress: deleteIfSure,
          },
        ]}
      />
      {shown === "form" && <CollectionSheet collection={collection} onClose={close} />}
    </>
  );
}
