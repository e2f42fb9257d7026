import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';
import type { Language } from '../http/language.ts';
import { MAX_COMMENT_LENGTH, type CommentRequest } from './contract.ts';
import { buildPrompt } from './prompt.ts';

/** Resolves to a complete comment, or rejects with the ApiError `ai_failed`, also when `signal` aborts. */
export type CommentWriter = (request: CommentRequest, language: Language, signal: AbortSignal) => Promise<string>;

export type ChatEndpoint = { baseUrl: string; model: string; apiKey?: string };

const MAX_OUTPUT_TOKENS = 600;
const TEMPERATURE = 0.7;

const completionSchema = z.object({
  choices: z.array(z.object({ finish_reason: z.string(), message: z.object({ content: z.string().nullish() }) })),
});

function extractComment(completion: unknown): string {
  const [choice] = completionSchema.parse(completion).choices;
  if (choice?.finish_reason !== 'stop') {
    throw new ApiError('ai_failed', { message: 'The finish_reason of the completion is not "stop".' });
  }
  // Some servers leave a reasoning model's <think> block in the content, with or without its opening tag.
  const text = (choice.message.content ?? '').replace(/^.*<\/think>/s, '').trim();
  if (text === '' || text.includes('<think>') || text.length > MAX_COMMENT_LENGTH) {
    throw new ApiError('ai_failed', { message: 'The completion is empty, too long or only reasoning.' });
  }
  return text;
}

/** Creates a writer for a chat-completions API. `baseUrl` includes the version, as in `http://localhost:11434/v1`. */
export function createChatCommentWriter({ baseUrl, model, apiKey }: ChatEndpoint): CommentWriter {
  const url = `${baseUrl.replace(/\/+$/, '')}/chat/completions`;
  const headers = { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) };

  return async (request, language, signal) => {
    const body = JSON.stringify({
      model,
      messages: buildPrompt(request, language),
      max_tokens: MAX_OUTPUT_TOKENS,
      temperature: TEMPERATURE,
      stream: false,
    });
    try {
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      const responseText = await response.text();
      if (!response.ok) {
        throw new ApiError('ai_failed', { message: `The model responded with status ${response.status}.` });
      }
      return extractComment(JSON.parse(responseText));
    } catch (cause) {
      throw cause instanceof ApiError ? cause : new ApiError('ai_failed', { cause });
    }
  };
}
