import { getFittingCamera, projectToViewport, unprojectFromViewport } from './mapGeometry';

describe('a viewport across the antimeridian', () => {
  const bounds = { west: 135, south: -40, east: -135, north: 0 };
  const viewport = { center: { lat: -20, lng: 180 }, zoom: 2, bounds };

  it('measures x from its western edge', () => {
    expect(projectToViewport({ lat: -20, lng: -135 }, viewport).x).toBeCloseTo(256);
  });

  it('restores a projected position', () => {
    const position = unprojectFromViewport(projectToViewport({ lat: -21.14, lng: -175.2 }, viewport), viewport);

    expect(position).toEqual({ lat: expect.closeTo(-21.14, 6), lng: expect.closeTo(-175.2, 6) });
  });
});

it('fits a quarter of the world into 256 points at zoom 2', () => {
  expect(getFittingCamera({ west: 0, south: -10, east: 90, north: 10 }, 256).zoom).toBeCloseTo(2);
});

it('centres bounds from longitude 179 to -177 on -179', () => {
  expect(getFittingCamera({ west: 179, south: -18, east: -177, north: -16 }, 390).center.lng).toBeCloseTo(-179);
});
