import express, { type Response } from 'express';
import type { ChatMessage } from '../../src/ai/prompt.ts';
import { startHttpMock } from './http-mock.ts';

type ReceivedRequest = { authorization?: string; body: { model: string; messages: ChatMessage[] } };

export function createCompletion(content: string | null, finishReason = 'stop') {
  return { choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }] };
}

export async function startModelMock() {
  const state = {
    requests: [] as ReceivedRequest[],
    respond: (response: Response): unknown => response.json(createCompletion('A steady day.')),
  };
  const app = express().post('/v1/chat/completions', express.json(), (request, response) => {
    state.requests.push({ authorization: request.headers.authorization, body: request.body });
    state.respond(response);
  });
  return Object.assign(state, await startHttpMock(app));
}
