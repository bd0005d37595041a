// Under a screen opened by a link, the real tabs are drawn only once shown. This halves most tests.
jest.mock("@/components/shell/AppTabs", () => {
  const { useIsFocused } = jest.requireActual("@react-navigation/native");
  const { createElement, useState } = jest.requireActual("react");
  const { AppTabs } = jest.requireActual("@/components/shell/AppTabs");
  function TabsOnceShown(props) {
    const [wereShown, setWereShown] = useState(false);
    if (useIsFocused() && !wereShown) setWereShown(true);
    return wereShown && createElement(AppTabs, props);
  }
  return { AppTabs: TabsOnceShown };
});
