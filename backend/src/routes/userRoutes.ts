import { Router } from 'express';
import {
  getUserCounts,
  getUsers,
  patchUser,
  postUser,
  postUserInvitation,
} from '../controllers/userController';
import { authenticateRequest } from '../middleware/authenticateRequest';
import { authorizeAction } from '../middleware/authorizeAction';

const administratorGuards = [authenticateRequest, authorizeAction('manageUsers')];

export const userRouter = Router()
  .get('/users', administratorGuards, getUsers)
  .get('/users/counts', administratorGuards, getUserCounts)
  .post('/users', administratorGuards, postUser)
  .patch('/users/:id', administratorGuards, patchUser)
  .post('/users/:id/invitation', administratorGuards, postUserInvitation);
