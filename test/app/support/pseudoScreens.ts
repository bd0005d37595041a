import { act, screen, waitFor } from "@testing-library/react-native";
import { PLANTS, plantLabel } from "@/core/plants/catalogue";
import { queryClient } from "@/lib/api/queryCache";
import { useTranslator } from "@/lib/language/appLanguage";
import { useSession } from "@/lib/session/sessionStore";
import { PseudoTranslator, strayWords } from "@/test/support/pseudoLanguage";

const READ_PROPS = ["aria-label", "accessibilityLabel", "accessibilityHint", "placeholder"];

function stringsIn(value) {
  if (typeof value === "string") return [value];
  return value && typeof value === "object" ? Object.values(value).flatMap(stringsIn) : [];
}

function textsOf(node) {
  if (typeof node === "string") return [node];
  const labels = READ_PROPS.flatMap((name) => node.props[name] ?? []);
  return [...labels, ...(node.children ?? []).flatMap(textsOf)];
}

/** Turns the running app to the pseudo-language, and gives the texts that did not follow. */
export async function strayWordsOnScreen() {
  await act(async () => useTranslator.setState({ translator: new PseudoTranslator() }));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const answers = [queryClient.getQueriesData({}).map(([, data]) => data), useSession.getState()];
  // A code such as "apple" or "public" is no data to show as it is.
  const data = stringsIn(answers).filter((text) => !/^[a-z]+$/.test(text));
  return strayWords([screen.toJSON()].flat().flatMap(textsOf), [
    ...data,
    ...PLANTS.map(plantLabel),
  ]);
}
