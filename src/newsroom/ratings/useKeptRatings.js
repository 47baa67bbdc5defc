import { ratingsSchema } from "../../../functions/domain/match/rating.js";
import { idSchema, z } from "../../../functions/domain/schema.js";
import { useKeptOnPhone } from "../../hooks/useKeptOnPhone.js";

const RATINGS = { name: "ratings", schema: ratingsSchema };
const COMMENTS = { name: "ratingComments", schema: z.record(idSchema, z.string()) };

/** A match's unsaved `rating` and `comment` of each player, both as `useKeptOnPhone` gives them. */
export function useKeptRatings(matchId) {
  const rating = useKeptOnPhone(RATINGS, matchId);
  const comment = useKeptOnPhone(COMMENTS, matchId);

  function forget() {
    rating.keep(null);
    comment.keep(null);
  }

  return {
    rating,
    comment,
    forget,
    isRead: rating.value !== undefined && comment.value !== undefined,
    value: rating.value ?? comment.value,
    hasFailed: rating.hasFailed || comment.hasFailed,
  };
}
