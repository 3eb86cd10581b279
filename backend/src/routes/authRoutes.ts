import { Router } from 'express';
import {
  postLogin,
  postLogout,
  postPassword,
  postRefresh,
  postReset,
  putOwnPassword,
} from '../controllers/authController';
import { authenticateRequest } from '../middleware/authenticateRequest';

export const authRouter = Router()
  .post('/auth/login', postLogin)
  .post('/auth/reset', postReset)
  .post('/auth/password', postPassword)
  .post('/auth/refresh', authenticateRequest, postRefresh)
  .post('/auth/logout', authenticateRequest, postLogout)
  .put('/me/password', authenticateRequest, putOwnPassword);
