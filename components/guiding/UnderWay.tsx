import type { ReactNode } from "react";
import { View } from "react-native";
import { useGuidance } from "@/hooks/guiding/use-guidance";
import { useAwakeScreen } from "@/hooks/guiding/use-guided-trip";
import { useToastsBelow } from "@/hooks/use-toasts-below";
import type { Stretch } from "@/lib/guiding/stretch";
import { useDraft } from "@/lib/routes/draftStore";
import { useIsWide } from "@/lib/theme/layout";
import { themedStyles } from "@/lib/theme/theme";
import { BesideMap } from "../ui/BesideMap";
import { GuideBanner } from "./GuideBanner";
import { GuideMap } from "./GuideMap";
import { StopPanel } from "./StopPanel";
import { WayPanel } from "./WayPanel";

/** What to do next at the top, and everything to tap under the thumb. */
export function UnderWay({ stretch }: { stretch: Stretch }): ReactNode {
  useAwakeScreen();
  const styles = useStyles();
  const isWide = useIsWide();
  const keepToastsBelow = useToastsBelow();
  const mode = useDraft((draft) => draft.mode);
  const { guidance, reception } = useGuidance(stretch, mode);
  const { goal, arrival } = stretch;
  const map = <GuideMap stretch={stretch} guidance={guidance} />;
  return (
    <BesideMap map={map}>
      <View style={styles.page}>
        <View onLayout={keepToastsBelow}>
          <GuideBanner stretch={stretch} guidance={guidance} reception={reception} />
        </View>
        {!isWide && map}
        {goal.stop && arrival ? (
          <StopPanel key={goal.key} goal={goal} spot={goal.stop.spot} arrival={arrival} />
        ) : (
          <WayPanel stretch={stretch} guidance={guidance} reception={reception} />
        )}
      </View>
    </BesideMap>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
}));
