import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/lib/theme/tokens";
import { RetryNotice } from "../ui/RetryNotice";
import { Spinner } from "../ui/Spinner";
import type { MapCanvasProps } from "./mapProps";
import { useMapCode } from "./web/use-map-code";

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { data: code, error, refetch } = useMapCode();
  if (code) return <code.LibreCanvas {...props} />;
  if (props.isStill) return null;
  return (
    <View style={[styles.room, props.padding]}>
      {error ? <RetryNotice error={error} onRetry={() => refetch()} /> : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { position: "absolute", justifyContent: "center", padding: space.md },
});
