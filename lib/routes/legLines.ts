export * from "@/core/legLines";
