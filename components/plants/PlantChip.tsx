import type { ReactNode } from "react";
import { plantById, plantLabel } from "@/core/plants/catalogue";
import { setFilters, useMapFilters } from "@/lib/map/mapFilters";
import { Chip } from "../ui/Chip";

/** The plant that the map is filtered to, while there is one. A tap lets the others back. */
export function PlantChip(): ReactNode {
  const plant = plantById(useMapFilters((filters) => filters.plant));
  return (
    plant && (
      <Chip label={plantLabel(plant)} isChosen onPress={() => setFilters({ plant: undefined })} />
    )
  );
}
