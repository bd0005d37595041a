jest.mock("expo-localization", () => {
  const localization = jest.requireActual("expo-localization");
  return { ...localization, getLocales: jest.fn(localization.getLocales) };
});
