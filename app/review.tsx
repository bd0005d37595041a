export { ReviewScreen as default } from "@/components/moderation/ReviewScreen";
