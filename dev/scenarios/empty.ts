import { rebaseTemplateBlocks } from '@/domain/day-start';
import { createStarterPresets, createStarterTemplates } from '@/domain/starter-data';
import { createCategories, type ScenarioContext, type ScenarioRows } from './scenario-context';

/** What onboarding writes. */
export function createEmptyRows(context: ScenarioContext): ScenarioRows {
  const templates = createStarterTemplates(context.language, new Date(context.now));
  return {
    categories: createCategories(context),
    presets: createStarterPresets(context.language),
    templates: templates.map(({ blocks, ...template }) => ({
      ...template,
      defaultTodos: JSON.stringify(template.defaultTodos),
    })),
    templateBlocks: templates.flatMap(({ id, blocks }) =>
      rebaseTemplateBlocks(blocks, { fromHour: 0, toHour: context.dayStartHour }).map((block) => ({
        ...block,
        templateId: id,
      })),
    ),
  };
}
