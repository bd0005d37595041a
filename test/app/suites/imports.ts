import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { kmlOf, ownSpots } from "@/test/support/listFiles";
import { Entry } from "../support/phoneFiles";
import { renderApp, server } from "../support/renderApp";

test("a file from the phone's picker is previewed, answered for and imported as private spots", async () => {
  const member = await server.forager();
  const uri = "file:///cache/finds.kml";
  new Entry(uri).write(kmlOf("<name>The good one</name>"));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri, name: "finds.kml" }] });
  await renderApp("/imports", member);
  fireEvent.press(screen.getByText("Choose a file"));
  fireEvent.press(await screen.findByText("The good one"));
  fireEvent.press(await screen.findByLabelText("Plum"));
  fireEvent.press(await screen.findByText("Import 1 spot"));
  await waitFor(async () =>
    expect(await ownSpots(member)).toMatchObject([
      { plantName: "The good one", snackType: "plum", visibility: "private" },
    ]),
  );
});
