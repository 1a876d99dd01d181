// The app's data layer in one piece, for Jest and for `load-data-layer.js`.
export * from "@/lib/db/bird-counts";
export * from "@/lib/db/database";
export * from "@/lib/db/eggs";
export * from "@/lib/db/finance";
export * from "@/lib/db/flock";
export * from "@/lib/db/laying";
export * from "@/lib/db/reminders";
export * from "@/lib/db/settings";
export * as tables from "@/lib/db/tables";
export * from "@/lib/rules/periods";
export * from "@/lib/rules/stamps";
export { defaultDatabaseDirectory } from "expo-sqlite";
export * from "@/lib/backup/check";
export * from "@/lib/backup/restore";
export * from "@/lib/backup/save";
