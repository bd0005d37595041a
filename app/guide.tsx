export { GuideScreen as default } from "@/components/guiding/GuideScreen";
