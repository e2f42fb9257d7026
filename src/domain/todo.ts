export type TodoGroup = { id: string; name: string; sortOrder: number };

export type Todo = { id: string; groupId: string; text: string; done: boolean; date: string | null; sortOrder: number };
