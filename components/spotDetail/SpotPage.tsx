import { useRef, type ReactNode } from "react";
import { FlatList } from "react-native";
import type { SpotComment } from "@/core/api/comments";
import { useComments } from "@/hooks/spotDetail/use-comments";
import type { ShownSpot } from "@/lib/spots/spotShapes";
import { KeyboardRoom } from "../ui/KeyboardRoom";
import { CommentField } from "./CommentField";
import { CommentRow } from "./CommentRow";
import { CommentsEnd, CommentsHeading, CommentsSlice } from "./CommentsCard";
import { SpotOverview } from "./SpotOverview";

interface SpotPageProps {
  spot: ShownSpot;
  onScroll: (offset: number) => void;
}

/** All that scrolls in Spot Detail, over the field for a comment. */
export function SpotPage({ spot, onScroll }: SpotPageProps): ReactNode {
  const comments = useComments(spot);
  const list = useRef<FlatList<SpotComment>>(null);

  const showNewestComment = (): void => {
    if (comments.shown.length === 0) list.current?.scrollToEnd();
    else list.current?.scrollToIndex({ index: 0, viewPosition: 0.6 });
  };

  return (
    <KeyboardRoom>
      <FlatList
        ref={list}
        data={comments.shown}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <SpotOverview spot={spot} isWhole />
            <CommentsHeading total={comments.newest.data?.total} />
          </>
        }
        renderItem={({ item }) => (
          <CommentsSlice>
            <CommentRow comment={item} spot={spot} />
          </CommentsSlice>
        )}
        ListFooterComponent={<CommentsEnd {...comments} isWaiting={spot.isWaiting} />}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        onScrollToIndexFailed={() => list.current?.scrollToEnd()}
        // Android would otherwise detach the cover's map whenever it scrolls out of view.
        removeClippedSubviews={false}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
      />
      <CommentField spot={spot} onPosted={showNewestComment} />
    </KeyboardRoom>
  );
}
