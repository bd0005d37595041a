export * from "@/core/format/duration";
