// With no measured size, a list would render none of its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const createLayout = (height) => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => createLayout(800),
    measureFirstChildLayout: () => createLayout(800),
    measureItemLayout: () => createLayout(80),
  };
});
