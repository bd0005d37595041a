export { MapScreen as default } from "@/components/home/MapScreen";
