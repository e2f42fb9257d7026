export type Category = { id: string; name: string; colorIndex: number; archived: boolean; sortOrder: number };
