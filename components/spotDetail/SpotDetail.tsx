import { useRef, useState, type ReactNode } from "react";
import { FlatList } from "react-native";
import type { SpotComment } from "@/core/api/comments";
import { glyphOf } from "@/core/plants/glyphs";
import { useComments } from "@/hooks/spotDetail/use-comments";
import { useIsPastFirstFrame } from "@/hooks/use-first-frame";
import { ZOOMS } from "@/lib/map/camera";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { themedStyles } from "@/lib/theme/theme";
import { BrowsingMap } from "../map/BrowsingMap";
import { BesideMap } from "../ui/BesideMap";
import { KeyboardRoom } from "../ui/KeyboardRoom";
import { CommentField } from "./CommentField";
import { CommentRow } from "./CommentRow";
import { CommentsEnd, CommentsHeading, CommentsSlice } from "./CommentsCard";
import { SpotOverview } from "./SpotOverview";
import { SpotTopBar } from "./SpotTopBar";

/** How far the page scrolls before its card would run under the floating buttons. */
const COVER_CLEARANCE = 40;

export function SpotDetail({ spot }: { spot: ShownSpot }): ReactNode {
  const styles = useStyles();
  const comments = useComments(spot);
  const isWhole = useIsPastFirstFrame();
  const [isScrolled, setIsScrolled] = useState(false);
  const list = useRef<FlatList<SpotComment>>(null);

  const showNewestComment = (): void => {
    if (comments.shown.length === 0) list.current?.scrollToEnd();
    else list.current?.scrollToIndex({ index: 0, viewPosition: 0.6 });
  };

  const map = (
    <BrowsingMap
      camera={{ centre: spot, zoom: ZOOMS.street }}
      pin={{ ...spot, glyph: glyphOf(spot) }}
    />
  );

  return (
    <BesideMap map={map}>
      <KeyboardRoom style={styles.screen}>
        <SpotTopBar spot={spot} isSolid={isScrolled} />
        <FlatList
          ref={list}
          data={isWhole ? comments.shown : null}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <>
              <SpotOverview spot={spot} isWhole={isWhole} />
              {isWhole && <CommentsHeading total={comments.newest.data?.total} />}
            </>
          }
          renderItem={({ item }) => (
            <CommentsSlice>
              <CommentRow comment={item} spot={spot} />
            </CommentsSlice>
          )}
          ListFooterComponent={
            isWhole ? <CommentsEnd {...comments} isWaiting={spot.isWaiting} /> : null
          }
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > COVER_CLEARANCE)
          }
          onScrollToIndexFailed={() => list.current?.scrollToEnd()}
          // Android would otherwise detach the cover's map whenever it scrolls out of view.
          removeClippedSubviews={false}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
        />
        {isWhole && <CommentField spot={spot} onPosted={showNewestComment} />}
      </KeyboardRoom>
    </BesideMap>
  );
}

const useStyles = themedStyles((colors) => ({ screen: { backgroundColor: colors.page } }));
