import { signInSchema } from '@liftline/domain';
import type { Request, Response } from 'express';
import { getServiceContext } from '../middleware/requestContext';
import { signIn } from '../services/auth/signIn';

export async function postLogin(request: Request, response: Response) {
  response.json(await signIn(getServiceContext(request), signInSchema.parse(request.body)));
}
