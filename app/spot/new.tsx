export { NewSpot as default } from "@/components/spotForm/NewSpot";
