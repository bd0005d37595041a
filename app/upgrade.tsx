export { UpgradeScreen as default } from "@/components/premium/UpgradeScreen";
