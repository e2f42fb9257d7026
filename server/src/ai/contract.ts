import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
  JSON_BODY_ERRORS,
  languageHeaderSchema,
} from '../http/contract.ts';

export const MINUTES_PER_DAY = 1440;
export const MAX_COMMENT_LENGTH = 4000;
export const REPORT_RETENTION_DAYS = 90;

const minutesSchema = z
  .number()
  .min(0)
  .max(366 * MINUTES_PER_DAY);
const dayCountSchema = z.int().min(0).max(366);
const categoryNameSchema = z.string().min(1).max(200);

const kindSchema = z.enum(['daily', 'weekly', 'monthly', 'yearly', 'bottleneck']).meta({
  id: 'AiCommentKind',
  description: 'A review of a day, week, month or year, or the analysis of one goal over the last 30 days.',
});

export type CommentKind = z.infer<typeof kindSchema>;

const PERIOD_KEY_SCHEMAS: Record<CommentKind, z.ZodType> = {
  daily: z.iso.date(),
  weekly: z.iso.date(),
  monthly: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  yearly: z.string().regex(/^\d{4}$/),
  bottleneck: z.iso.date(),
};

const categoryMinutesSchema = z
  .strictObject({
    category: categoryNameSchema.nullable().describe('The name of the category, or null for unrecorded time.'),
    minutes: minutesSchema.describe('Total over the counted days of the period.'),
    previousMinutes: minutesSchema.optional().describe('Total over the counted days of the previous period.'),
    averageMinutesOnMetDays: minutesSchema.optional().describe('Bottleneck: daily mean when the goal was met.'),
    averageMinutesOnMissedDays: minutesSchema.optional().describe('Bottleneck: daily mean when the goal was missed.'),
    averageMinutesOnGoodMoodDays: minutesSchema.optional().describe('Daily mean on the days with a good mood.'),
    averageMinutesOnBadMoodDays: minutesSchema.optional().describe('Daily mean on the days with a bad mood.'),
  })
  .meta({ id: 'AiCategoryMinutes' });

export type CategoryMinutes = z.infer<typeof categoryMinutesSchema>;

const goalResultSchema = z
  .strictObject({
    category: categoryNameSchema.describe('The name of the category of the goal.'),
    type: z.enum(['min', 'max', 'startBy', 'endBy', 'weeklyTotal']).describe('The rule of the goal.'),
    targetMinutes: minutesSchema.describe(
      'A duration. For `startBy` and `endBy`, a clock time in minutes from midnight, taken modulo 1440.',
    ),
    averageActualMinutes: minutesSchema
      .optional()
      .describe('Mean result per applicable day (per week for `weeklyTotal`), in the unit of `targetMinutes`.'),
    applicableCount: dayCountSchema.describe('Days (weeks for `weeklyTotal`) on which the goal applied.'),
    metCount: dayCountSchema.describe('How many of them met the goal. At most `applicableCount`.'),
    missedCountByWeekday: z.array(dayCountSchema).length(7).optional().describe('Missed days, Monday first.'),
  })
  .refine((goal) => goal.metCount <= goal.applicableCount, {
    path: ['metCount'],
    message: 'Expected at most applicableCount',
  })
  .meta({ id: 'AiGoalResult' });

export type GoalResult = z.infer<typeof goalResultSchema>;

const moodCountsSchema = z
  .strictObject({
    badDayCount: dayCountSchema.describe('Days at mood level 1.'),
    neutralDayCount: dayCountSchema.describe('Days at mood level 2.'),
    goodDayCount: dayCountSchema.describe('Days at mood level 3.'),
  })
  .meta({ id: 'AiMoodCounts', description: 'Days of the period at each mood level. All zero when none is logged.' });

export const commentRequestSchema = z
  .strictObject({
    kind: kindSchema,
    periodKey: z
      .string()
      .describe(
        'daily: `YYYY-MM-DD`. weekly: its Monday, `YYYY-MM-DD`. monthly: `YYYY-MM`. yearly: `YYYY`. ' +
          'bottleneck: the last day of the analysed range, `YYYY-MM-DD`.',
      ),
    minutesByCategory: z
      .array(categoryMinutesSchema)
      .max(200)
      .describe(
        'At most 200 entries. Include the entry for unrecorded time: the server derives the number of counted days ' +
          'from the sum of `minutes` (and of `previousMinutes`), so a period in progress is compared per day.',
      ),
    goalResults: z.array(goalResultSchema).describe('Every goal of the period; exactly one for `bottleneck`.'),
    mood: moodCountsSchema,
  })
  .refine(({ kind, periodKey }) => PERIOD_KEY_SCHEMAS[kind].safeParse(periodKey).success, {
    path: ['periodKey'],
    message: 'Expected the period format of kind',
  })
  .refine(({ kind, goalResults }) => kind !== 'bottleneck' || goalResults.length === 1, {
    path: ['goalResults'],
    message: 'Expected exactly one goal for kind "bottleneck"',
  })
  .meta({ id: 'AiCommentRequest', description: 'Aggregates only. An unknown property at any depth is refused.' });

export type CommentRequest = z.infer<typeof commentRequestSchema>;

const commentSchema = z
  .object({ text: z.string().describe(`Plain text of at most ${MAX_COMMENT_LENGTH} characters.`) })
  .meta({ id: 'AiComment' });

const providerSchema = z
  .object({ name: z.string().describe('The company that runs the language model.') })
  .meta({ id: 'AiProvider' });

export const commentReportSchema = z
  .strictObject({
    kind: kindSchema,
    text: z
      .string()
      .min(1)
      .max(MAX_COMMENT_LENGTH)
      .refine((text) => !text.includes('\0'), 'Expected no NUL character')
      .describe('The comment as the app received it.'),
    reason: z.enum(['offensive', 'inaccurate', 'other']).describe('Why the user reports the comment.'),
  })
  .meta({ id: 'AiCommentReport' });

export const aiPaths: ZodOpenApiPathsObject = {
  '/ai': {
    post: {
      operationId: 'generateComment',
      summary: 'Write a comment from aggregates',
      description:
        'Requires premium. Each success uses one unit of a daily quota that resets at 00:00 UTC. The server ' +
        'answers within 9 seconds, and stores neither the request nor the comment.',
      security: BEARER_SECURITY,
      requestParams: { header: languageHeaderSchema },
      requestBody: describeJsonBody(commentRequestSchema),
      responses: {
        200: describeJsonResponse('The comment.', commentSchema),
        ...describeErrors(
          ...JSON_BODY_ERRORS,
          'unauthorized',
          'premium_required',
          'ai_quota_exceeded',
          'rate_limited',
          'ai_failed',
          'ai_unavailable',
          'store_unavailable',
        ),
      },
    },
  },
  '/ai/provider': {
    get: {
      operationId: 'getAiProvider',
      summary: 'Name the recipient of AI requests',
      description: 'Works signed out. The app shows the name when it asks for consent, and asks again when it changes.',
      responses: { 200: describeJsonResponse('The provider.', providerSchema), ...describeErrors() },
    },
  },
  '/ai/reports': {
    post: {
      operationId: 'reportComment',
      summary: 'Report a comment to the operator',
      description: `Requires only the account. The report is kept with the account for ${REPORT_RETENTION_DAYS} days.`,
      security: BEARER_SECURITY,
      requestBody: describeJsonBody(commentReportSchema),
      responses: {
        204: { description: 'The report is stored.' },
        ...describeErrors(...JSON_BODY_ERRORS, 'unauthorized', 'rate_limited'),
      },
    },
  },
};
