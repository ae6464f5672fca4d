import { getFittingCamera, projectPosition, unprojectPoint } from './mapGeometry';

it('restores a projected position', () => {
  const position = unprojectPoint(projectPosition({ lat: -33.87, lng: 151.21 }, 15), 15);

  expect(position).toEqual({ lat: expect.closeTo(-33.87, 6), lng: expect.closeTo(151.21, 6) });
});

it('fits a quarter of the world into 256 points at zoom 2', () => {
  expect(getFittingCamera({ west: 0, south: -10, east: 90, north: 10 }, 256).zoom).toBeCloseTo(2);
});

it('centres bounds from longitude 179 to -177 on -179', () => {
  expect(getFittingCamera({ west: 179, south: -18, east: -177, north: -16 }, 390).center.lng).toBeCloseTo(-179);
});
