export * from "@/core/format/distance";
