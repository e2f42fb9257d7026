import type { BlockContent } from './block';

export type Template = {
  id: string;
  name: string;
  /** In start order. */
  blocks: BlockContent[];
  defaultTodos: string[];
  createdAt: number;
};

export type TemplateUse = { id: string; templateId: string; date: string };
