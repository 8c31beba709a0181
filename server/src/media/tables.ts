export interface MediaTables {
  media: { key: string };
}
