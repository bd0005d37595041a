export { HarvestLog as default } from "@/components/harvests/HarvestLog";
