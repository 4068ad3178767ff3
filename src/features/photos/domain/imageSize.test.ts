import { fitImageSize } from './imageSize';

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1225, height: 1633 },
  ],
  [
    { width: 1000, height: 8000 },
    { width: 500, height: 4000 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('fits %j into 2 megapixels as %j', (size, expectedSize) => {
  expect(fitImageSize(size, 2_000_000)).toEqual(expectedSize);
});
