import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MAX_ZONE_NAME_LENGTH, unnamedZone } from "@/core/api/zones";
import { t } from "@/core/i18n";
import { useZoneForm } from "@/hooks/zones/use-zone-form";
import { useIsWide } from "@/lib/theme/layout";
import { radii } from "@/lib/theme/tokens";
import { PlaceSearch } from "../map/PlaceSearch";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Screen } from "../ui/Screen";
import { TextField } from "../ui/TextField";
import { RadiusSlider } from "./RadiusSlider";
import { ZoneMap } from "./ZoneMap";

export function AddZoneScreen(): ReactNode {
  const isWide = useIsWide();
  const { control, centre, setCentre, centreOnUser, radiusM, setRadiusM, save, isSaving } =
    useZoneForm();
  const map = (
    <ZoneMap
      centre={centre}
      radiusM={radiusM}
      onPinMove={setCentre}
      onPress={setCentre}
      style={isWide ? undefined : styles.map}
    />
  );
  return (
    <Screen
      map={map}
      title={t("Add a watch zone")}
      footer={<Button label={t("Save zone")} onPress={save} isBusy={isSaving} disabled={!centre} />}
    >
      <PlaceSearch
        onChoose={setCentre}
        near={centre}
        beside={
          <IconButton
            icon="locate-outline"
            label={t("Use my location")}
            look="floating"
            color="action"
            onPress={centreOnUser}
          />
        }
      />
      {!isWide && map}
      {!centre && (
        <AppText color="softInk">
          {t("Search for a place, or tap the map, to set the centre.")}
        </AppText>
      )}
      <Card style={styles.card}>
        <RadiusSlider radiusM={radiusM} onChange={setRadiusM} />
        <TextField
          control={control}
          name="name"
          label={t("Name")}
          placeholder={unnamedZone()}
          countsTo={MAX_ZONE_NAME_LENGTH}
          onSubmitEditing={save}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, borderRadius: radii.card },
  card: { gap: 18, padding: 20 },
});
