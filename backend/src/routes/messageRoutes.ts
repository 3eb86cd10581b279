import { Router } from 'express';
import {
  getMessages,
  getMessageThreads,
  postMessage,
  putReadPosition,
} from '../controllers/messageController';
import { authenticateRequest } from '../middleware/authenticateRequest';
import { authorizeAction } from '../middleware/authorizeAction';

export const messageRouter = Router()
  .get('/messages', authenticateRequest, getMessages)
  .post('/messages', authenticateRequest, authorizeAction('sendMessage'), postMessage)
  .get('/message-threads', authenticateRequest, getMessageThreads)
  .put('/message-threads/read', authenticateRequest, putReadPosition);
