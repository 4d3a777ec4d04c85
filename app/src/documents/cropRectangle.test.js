import {
  FULL_IMAGE,
  moveEdges,
  moveRectangle,
  rotateRectangle,
  toPixelCrop,
} from "./cropRectangle";

const TOP_LEFT_AREA = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

test("a dragged corner stays inside the image", () => {
  expect(moveEdges(TOP_LEFT_AREA, ["right", "bottom"], { x: 3, y: 3 })).toEqual(
    FULL_IMAGE,
  );
});

test("a dragged edge cannot cross the opposite one", () => {
  const { left, right } = moveEdges(TOP_LEFT_AREA, ["left"], { x: 3, y: 0 });
  expect(right - left).toBeCloseTo(0.15);
});

test("a dragged rectangle keeps its size at the border", () => {
  expect(moveRectangle(TOP_LEFT_AREA, { x: 3, y: -3 })).toEqual({
    ...TOP_LEFT_AREA,
    left: 0.5,
    right: 1,
  });
});

test("a clockwise turn takes the top left area to the top right", () => {
  expect(rotateRectangle(TOP_LEFT_AREA)).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test("a pixel crop has whole numbers and ends inside the image", () => {
  const rectangle = { left: 0.5, top: 0.5, right: 1, bottom: 1 };
  expect(toPixelCrop(rectangle, { width: 101, height: 51 })).toEqual({
    originX: 51,
    originY: 26,
    width: 50,
    height: 25,
  });
});
