import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { MAX_PHOTOS } from "@/core/api/photos";
import { t } from "@/core/i18n";
import type { PhotoPicking } from "@/hooks/spotForm/use-photo-picking";
import type { SpotDraft } from "@/lib/spotForm/spotDraft";
import { themedStyles } from "@/lib/theme/theme";
import { radii, space } from "@/lib/theme/tokens";
import { AppText } from "../ui/AppText";
import { Field } from "../ui/Field";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { PhotoSourceSheet } from "./PhotoSourceSheet";
import { PHOTO_TILE_SIZE, PhotoTile } from "./PhotoTile";

interface PhotoPickerProps {
  form: UseFormReturn<SpotDraft>;
  picking: PhotoPicking;
}

export function PhotoPicker({ form, picking }: PhotoPickerProps): ReactNode {
  const styles = useStyles();
  const [spotId, inForm] = useWatch({ control: form.control, name: ["id", "photos"] });
  const photos = inForm.filter(({ id }) => id !== picking.arrivingId);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const chooseSource = (): void => {
    Keyboard.dismiss();
    setIsChoosingSource(true);
  };
  return (
    <Field
      label={t("Photos")}
      summary={photos.length > 0 ? `${photos.length} / ${MAX_PHOTOS}` : t("Optional")}
    >
      <Row gap={space.sm} wraps>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            spotId={spotId}
            photo={photo}
            number={index + 1}
            onRemove={() => picking.remove(photo.id)}
          />
        ))}
        {picking.isShrinking && <Spinner style={styles.slot} />}
        {!picking.isShrinking && photos.length < MAX_PHOTOS && (
          <Touchable aria-label={t("Add a photo")} onPress={chooseSource} style={styles.slot}>
            <Icon name="camera-outline" size={24} color="action" />
            <AppText variant="pill" color="action">
              {t("Add")}
            </AppText>
          </Touchable>
        )}
      </Row>
      <PhotoSourceSheet
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        onChoose={picking.add}
      />
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.fieldEdge,
  },
}));
