export { AddZoneScreen as default } from "@/components/zones/AddZoneScreen";
