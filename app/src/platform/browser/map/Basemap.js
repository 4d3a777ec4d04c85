import { tileLayer } from "leaflet";
import { useMemo } from "react";
import { useApiQuery } from "~/hooks/useApiQuery";
import { useConnection } from "~/hooks/useConnection";
import { Terrain } from "./Terrain";
import { TownLabels } from "./TownLabels";
import { useLayer } from "./useLayer";

const SETTINGS_QUERY = {
  queryKey: ["mapSettings"],
  path: "/map-settings",
  staleTime: Infinity,
};

function Tiles({ url }) {
  useLayer(useMemo(() => tileLayer(url), [url]));
  return null;
}

/** The deployer's tiles when there are some and the network is up, else the bundled map. */
export function Basemap({ camera, size, markers, isInteractive }) {
  const tileUrl = useApiQuery(SETTINGS_QUERY).data?.tileUrl;
  const { isOnline } = useConnection();
  if (tileUrl && isOnline) return <Tiles url={tileUrl} />;
  return (
    <>
      <Terrain camera={camera} isInteractive={isInteractive} />
      <TownLabels camera={camera} size={size} markers={markers} />
    </>
  );
}
