import {
  messageInputSchema,
  messageListQuerySchema,
  pageQuerySchema,
  readPositionSchema,
} from '@liftline/domain';
import type { Request, Response } from 'express';
import { getUserContext } from '../middleware/requestContext';
import { listMessages, listThreads, markThreadRead } from '../services/messages/readMessages';
import { sendMessage } from '../services/messages/sendMessage';

export async function getMessages(request: Request, response: Response) {
  const listQuery = messageListQuerySchema.parse(request.query);
  response.json(await listMessages(getUserContext(request), listQuery));
}

export async function postMessage(request: Request, response: Response) {
  const input = messageInputSchema.parse(request.body);
  const { message, isNew } = await sendMessage(getUserContext(request), input);
  response.status(isNew ? 201 : 200).json(message);
}

export async function getMessageThreads(request: Request, response: Response) {
  response.json(await listThreads(getUserContext(request), pageQuerySchema.parse(request.query)));
}

export async function putReadPosition(request: Request, response: Response) {
  await markThreadRead(getUserContext(request), readPositionSchema.parse(request.body));
  response.status(204).end();
}
