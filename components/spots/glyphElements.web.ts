// Metro gives a browser's glyphs these in place of react-native-svg, whose every shape is a component.
export default "svg";
export const Circle = "circle";
export const Ellipse = "ellipse";
export const G = "g";
export const Path = "path";
