// Dragging is tested in a browser. Here a sortable list only draws its rows.
jest.mock("react-native-sortables", () => {
  const { createElement, Fragment } = jest.requireActual("react");
  const Grid = ({ data, keyExtractor, renderItem }) =>
    data.map((item, index) =>
      createElement(Fragment, { key: keyExtractor(item) }, renderItem({ item, index })),
    );
  return { __esModule: true, default: { Grid, Handle: Fragment } };
});
