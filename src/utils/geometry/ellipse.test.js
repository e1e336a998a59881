import { createCircle, fitEllipse } from "./ellipse";
import {
  chainHomographies,
  createRotation,
  createScaling,
  createTranslation,
  transformPoints,
} from "./homography";
import { getRectangleCorners } from "./quad";

test("fitEllipse recovers a rotated ellipse", () => {
  const placement = chainHomographies(
    createScaling(60, 40),
    createRotation(0.5),
    createTranslation(900, 300),
  );

  expect(fitEllipse(transformPoints(placement, createCircle(1)))).toMatchObject({
    angle: expect.closeTo(0.5),
    axisRatio: expect.closeTo(1.5),
    error: expect.closeTo(0, 3),
  });
});

test("fitEllipse reports a large error for a rectangle", () => {
  expect(fitEllipse(getRectangleCorners({ width: 3, height: 2 })).error).toBeGreaterThan(0.05);
});
