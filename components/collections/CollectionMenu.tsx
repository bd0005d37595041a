import { useState, type ReactNode } from "react";
import { collectionsApi, type Collection } from "@/core/api/collections";
import { useApiWrite } from "@/hooks/use-api-write";
import { useIsOffline } from "@/hooks/use-is-offline";
import { askToConfirm } from "@/lib/feedback/confirmation";
import { showToast } from "@/lib/feedback/toast";
import { goBack } from "@/lib/navigation";
import { IconButton } from "../ui/IconButton";
import { MenuSheet } from "../ui/MenuSheet";
import { Sheet } from "../ui/Sheet";
import { CollectionForm } from "./CollectionForm";

export function CollectionMenu({ collection }: { collection: Collection }): ReactNode {
  const isOffline = useIsOffline();
  const [shown, setShown] = useState<"menu" | "form" | null>(null);
  const close = (): void => setShown(null);
  const deletion = useApiWrite(collectionsApi.deleteCollection, {
    onSuccess: () => {
      goBack();
      showToast("Collection deleted");
    },
  });
  const askToDelete = async (): Promise<void> => {
    const isSure = await askToConfirm({
      title: "Delete this collection?",
      message: `“${collection.name}” will be gone for good. Its spots stay on the map.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isSure) deletion.send({ params: { id: collection.id } });
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Collection menu"
        disabled={isOffline || deletion.isPending}
        onPress={() => setShown("menu")}
      />
      <MenuSheet
        title={collection.name}
        isOpen={shown === "menu"}
        onClose={close}
        actions={[
          { icon: "create-outline", title: "Name and visibility", onPress: () => setShown("form") },
          {
            icon: "trash-outline",
            title: "Delete collection",
            isDestructive: true,
            onPress: askToDelete,
          },
        ]}
      />
      <Sheet title="Edit collection" isOpen={shown === "form"} onClose={close}>
        <CollectionForm collection={collection} onSaved={close} />
      </Sheet>
    </>
  );
}
