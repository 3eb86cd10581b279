import { Router } from 'express';
import { postLogin } from '../controllers/authController';

export const authRouter = Router().post('/auth/login', postLogin);
