import type { GameCounts } from "@shotstone/domain";

import { HouseDrawing } from "../game";
import { layOutHouseDots } from "./houseLayout";
import { ShotMarker } from "./ShotMarker";

/** The house with the player's shots on it. It fills its parent's width. */
export function ShotHouse({ counts }: { counts: GameCounts }) {
  return (
    <HouseDrawing>
      {layOutHouseDots(counts).map(({ call, x, y }) => (
        <ShotMarker key={`${x},${y}`} call={call} x={x} y={y} />
      ))}
    </HouseDrawing>
  );
}
