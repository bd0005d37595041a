export { CollectionList as default } from "@/components/collections/CollectionList";
