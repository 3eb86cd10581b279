import { Router } from 'express';
import { postTestAlert, putPushToken } from '../controllers/alertController';
import { authenticateRequest } from '../middleware/authenticateRequest';

export const alertRouter = Router()
  .put('/me/push-token', authenticateRequest, putPushToken)
  .post('/me/test-alert', authenticateRequest, postTestAlert);
