import { METERS_PER_MILE, type Coordinates } from '@liftline/domain';
import { getMapRegion } from '@/adapters/mapRegion';

const MILES_PER_DEGREE = 111_195 / METERS_PER_MILE;
const SCALE_STEPS_MILES = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MIN_GRID_POINTS = 44;

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular projection that fits `focus` into a view of the given size. */
export function createProjection(
  focus: Coordinates[],
  { width, height }: { width: number; height: number },
) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = getMapRegion(focus);
  const longitudeFactor = Math.cos((latitude * Math.PI) / 180);
  const yScale = Math.min(height / latitudeDelta, width / (longitudeDelta * longitudeFactor));
  const xScale = yScale * longitudeFactor;
  const pointsPerMile = yScale / MILES_PER_DEGREE;
  const gridMiles =
    SCALE_STEPS_MILES.find((miles) => miles * pointsPerMile >= MIN_GRID_POINTS) ?? 1000;

  return {
    gridMiles,
    gridPoints: Math.round(gridMiles * pointsPerMile),
    convertToPoint: ({ lat, lng }: Coordinates): Point => ({
      x: width / 2 + (lng - longitude) * xScale,
      y: height / 2 - (lat - latitude) * yScale,
    }),
    convertToCoordinates: ({ x, y }: Point): Coordinates => ({
      lat: latitude - (y - height / 2) / yScale,
      lng: longitude + (x - width / 2) / xScale,
    }),
  };
}
