import "./web/map.css";
import type { ReactNode } from "react";
import { RetryNotice } from "../ui/RetryNotice";
import { Spinner } from "../ui/Spinner";
import type { MapCanvasProps } from "./mapProps";
import { useMapCode } from "./web/use-map-code";

/** The map, or what stands in its place until its code has arrived. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { data: code, error, refetch } = useMapCode();
  if (code) return <code.LibreCanvas {...props} />;
  const { top, bottom } = props.padding;
  return (
    <div className="map">
      {!props.isStill && (
        <span className="map-awaited" style={{ top, bottom }}>
          {error ? <RetryNotice error={error} onRetry={() => refetch()} /> : <Spinner />}
        </span>
      )}
    </div>
  );
}
