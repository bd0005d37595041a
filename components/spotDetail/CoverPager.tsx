import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { Dimensions, ScrollView, View } from "react-native";
import { t } from "@/core/i18n";
import { themedStyles } from "@/lib/theme/theme";
import { space } from "@/lib/theme/tokens";
import { Pill } from "../ui/Pill";
import { Touchable } from "../ui/Touchable";

interface CoverPagerProps {
  /** Each with a key. */
  pages: ReactElement[];
  height: number;
  coveredBottom: number;
}

/** Pages that turn by a swipe, or by a tap on their counter. */
export function CoverPager({ pages, height, coveredBottom }: CoverPagerProps): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(() => Dimensions.get("window").width);
  const [page, setPage] = useState(0);
  return (
    <View
      style={[styles.cover, { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {pages.map((content) => (
          <View key={content.key} style={{ width, height }}>
            {content}
          </View>
        ))}
      </ScrollView>
      {pages.length > 1 && (
        <Touchable
          aria-label={t("Next picture, {number} / {count}", {
            number: page + 1,
            count: pages.length,
          })}
          onPress={() => scroller.current?.scrollTo({ x: ((page + 1) % pages.length) * width })}
          style={[styles.counter, { bottom: coveredBottom }]}
        >
          <Pill tone="night" icon="images" label={`${page + 1} / ${pages.length}`} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { backgroundColor: colors.hairline },
  counter: { position: "absolute", right: space.md, justifyContent: "center" },
}));
